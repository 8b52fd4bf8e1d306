export { RefusedWritesScreen as default } from "@/components/sync/RefusedWritesScreen";
