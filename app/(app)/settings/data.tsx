export { AccountDataScreen as default } from "@/components/settings/AccountDataScreen";
