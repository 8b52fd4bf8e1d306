import { LegalScreen } from "@/components/legal/LegalScreen";
import { TERMS } from "@/constants/legalDocuments";

export default function TermsRoute() {
  return <LegalScreen content={TERMS} />;
}
