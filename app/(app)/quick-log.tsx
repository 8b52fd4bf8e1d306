export { QuickLogScreen as default } from "@/components/quickLog/QuickLogScreen";
