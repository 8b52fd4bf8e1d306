import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import { reportFormSchema, type ReportTarget } from "@/types/report";

export function useReportForm(target: ReportTarget, onSent: () => void) {
  const { api } = useServices();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: null },
  });
  const send = useAction(api.reports.createReport, {
    onSuccess() {
      showToast("Thank you. A moderator will take a look.");
      onSent();
    },
  });

  return {
    control,
    isSending: send.isPending,
    submitForm: handleSubmit((values) => send.mutate({ ...values, target })),
  };
}
