import { LegalScreen } from "@/components/legal/LegalScreen";
import { PRIVACY_POLICY } from "@/constants/legalDocuments";

export default function PrivacyRoute() {
  return <LegalScreen content={PRIVACY_POLICY} />;
}
