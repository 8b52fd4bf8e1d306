import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { ReportSheet } from "@/components/reports/ReportSheet";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { useStores } from "@/context/StoresContext";
import { useDeleteComment } from "@/hooks/feed/useComments";
import type { Comment } from "@/types/comment";
import type { Post } from "@/types/post";
import type { ReportTarget } from "@/types/report";

type CommentMenuProps = {
  post: Post;
  /** The menu is open while this is not null. */
  comment: Comment | null;
  onClose: () => void;
};

export function CommentMenu({ post, comment, onClose }: CommentMenuProps) {
  const { uid } = useStores();
  const deleteComment = useDeleteComment(post.id);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function listActions({ id, authorId }: Comment): MenuAction[] {
    const reportAction = {
      label: "Report comment",
      icon: Flag,
      onPress: () => setReportTarget({ type: "comment", id, parentId: post.id }),
    };
    const deleteAction = {
      label: "Delete comment",
      icon: Trash,
      isDestructive: true,
      onPress: () => void deleteComment(id),
    };
    if (authorId === uid) return [deleteAction];
    return post.authorId === uid ? [reportAction, deleteAction] : [reportAction];
  }

  return (
    <>
      <ActionSheet
        isOpen={comment !== null}
        onClose={onClose}
        actions={comment ? listActions(comment) : []}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
