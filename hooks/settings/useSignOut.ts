import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";

const TIMER_NOTICE = "Your timer will be paused, and its minutes kept on this phone.";

function getWarning(unsyncedCount: number): string {
  if (unsyncedCount === 0) return "You can sign back in at any time.";
  return unsyncedCount === 1
    ? "1 change hasn’t synced yet. It stays on this phone until you sign in here again."
    : `${unsyncedCount} changes haven’t synced yet. They stay on this phone until you sign in here again.`;
}

/** Asks, then signs out. It works offline. Disposing of the stores then cancels the reminders and clears the cache. */
export function useSignOut() {
  const { api } = useServices();
  const { practiceLog, recordings, room, notifications, feed, timer } = useStores();
  const confirm = useConfirm();

  const signOut = useAction(async () => {
    // Otherwise the run would count all the time until the next sign-in.
    await timer.pause();
    // These need the ID token, so they precede the sign-out. None of them rejects for a network failure.
    await Promise.all([notifications.unregisterToken(), feed.withdrawPracticingNow(), room.leaveRoom()]);
    await api.auth.signOut();
  });

  function countUnsyncedChanges(): number {
    const { pendingWrites, refusedWrites } = practiceLog.syncQueue.getState();
    const writes = [...pendingWrites, ...refusedWrites];
    const recordingWriteCount = writes.filter((write) => write.collection === "recordings").length;
    // A take recorded offline has both a write and an upload, and counts once.
    return writes.length + Math.max(0, recordings.countPendingUploads() - recordingWriteCount);
  }

  async function confirmAndSignOut(): Promise<void> {
    const unsyncedCount = countUnsyncedChanges();
    const warning = getWarning(unsyncedCount);
    const isConfirmed = await confirm({
      title: "Sign out?",
      message: timer.getState().run === null ? warning : `${TIMER_NOTICE} ${warning}`,
      confirmLabel: "Sign out",
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) signOut.mutate();
  }

  return { isSigningOut: signOut.isPending, signOut: () => void confirmAndSignOut() };
}
