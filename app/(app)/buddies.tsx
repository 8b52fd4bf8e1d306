export { BuddiesScreen as default } from "@/components/buddies/BuddiesScreen";
