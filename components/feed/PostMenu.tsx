import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import User from "lucide-react-native/icons/user";
import { useState } from "react";

import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { useStores } from "@/context/StoresContext";
import { useDeletePost } from "@/hooks/feed/useDeletePost";
import type { Post } from "@/types/post";
import type { ReportTarget } from "@/types/report";

type PostMenuProps = {
  /** The menu is open while this is not null. */
  post: Post | null;
  onClose: () => void;
  onDeleted?: () => void;
};

/** One for each screen, outside the cards. */
export function PostMenu({ post, onClose, onDeleted }: PostMenuProps) {
  const { uid } = useStores();
  const deletePost = useDeletePost(onDeleted);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function listActions(selectedPost: Post): MenuAction[] {
    const { id, authorId } = selectedPost;
    return authorId === uid
      ? [
          {
            label: "Delete post",
            icon: Trash,
            isDestructive: true,
            onPress: () => void deletePost(selectedPost),
          },
        ]
      : [
          { label: "View profile", icon: User, onPress: () => openMusicianProfile(authorId) },
          { label: "Report post", icon: Flag, onPress: () => setReportTarget({ type: "post", id }) },
        ];
  }

  return (
    <>
      <ActionSheet isOpen={post !== null} onClose={onClose} actions={post ? listActions(post) : []} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
