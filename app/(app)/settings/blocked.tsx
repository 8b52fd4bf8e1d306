export { BlockedUsersScreen as default } from "@/components/buddies/BlockedUsersScreen";
