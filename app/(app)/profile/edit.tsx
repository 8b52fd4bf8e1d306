export { EditProfileScreen as default } from "@/components/profileForm/EditProfileScreen";
