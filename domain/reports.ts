import type { ReportTarget } from "@/types/report";

/** The path of the reported document. It identifies a target across all types. */
export function getTargetPath(target: ReportTarget): string {
  switch (target.type) {
    case "post":
      return `posts/${target.id}`;
    case "user":
      return `profiles/${target.id}`;
    case "room":
      return `rooms/${target.id}`;
    case "comment":
      return `posts/${target.parentId}/comments/${target.id}`;
    case "message":
      return `threads/${target.parentId}/messages/${target.id}`;
    case "roomMessage":
      return `rooms/${target.parentId}/messages/${target.id}`;
  }
}
