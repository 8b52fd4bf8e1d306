export { WinComposerScreen as default } from "@/components/feed/WinComposerScreen";
