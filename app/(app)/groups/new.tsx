export { NewGroupScreen as default } from "@/components/messages/NewGroupScreen";
