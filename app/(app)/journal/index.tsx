export { JournalScreen as default } from "@/components/recordings/JournalScreen";
