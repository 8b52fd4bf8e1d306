import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import { reportFormSchema, type ReportTarget } from "@/types/report";

export const REPORT_MUTATION_KEY = ["createReport"];

export function useReportForm(target: ReportTarget, onSent: () => void) {
  const { api } = useServices();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: null },
  });
  const send = useAction(api.reports.createReport, {
    mutationKey: REPORT_MUTATION_KEY,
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
