import { act, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { flushPromises } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { AvatarEditor } from "@/components/profile/AvatarEditor";
import { motion } from "@/constants/designTokens";
import { AppError } from "@/types/appError";

/** The action runs once the menu has closed, which iOS reports through the Modal's onDismiss. */
async function chooseSource(label) {
  await pressControl("button", "Change photo");
  await pressControl("button", label);
  act(() => jest.advanceTimersByTime(motion.transitionMs));
  await act(async () => {
    screen.UNSAFE_getAllByType(Modal)[0].props.onDismiss?.();
    await flushPromises();
  });
}

function renderEditor({
  photoPicker = {},
  replaceAvatar = jest.fn(async () => undefined),
  isOnline = true,
} = {}) {
  return renderScreen(<AvatarEditor size="xl" />, {
    isOnline,
    api: { avatars: { replaceAvatar } },
    device: {
      photoPicker: {
        pickFromLibrary: async () => "file:///photo.heic",
        createAvatarImage: async (uri) => `resized ${uri}`,
        ...photoPicker,
      },
    },
  });
}

test("a library photo is resized before it is uploaded", async () => {
  const { services } = await renderEditor();

  await chooseSource("Choose from library");

  expect(services.api.avatars.replaceAvatar.mock.calls[0][1].image).toBe("resized file:///photo.heic");
});

test("canceling the picker uploads nothing", async () => {
  const { services } = await renderEditor({ photoPicker: { pickFromLibrary: async () => null } });

  await chooseSource("Choose from library");

  expect(services.api.avatars.replaceAvatar).not.toHaveBeenCalled();
});

test("a failed upload is shown", async () => {
  await renderEditor({ replaceAvatar: () => Promise.reject(new AppError("timeout", "upload")) });

  await chooseSource("Choose from library");

  expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
});

test("a denied camera permission links to the system settings", async () => {
  const { services } = await renderEditor({ photoPicker: { requestCameraPermission: async () => false } });
  await chooseSource("Take a photo");

  await pressControl("button", "Open settings");

  expect(services.device.openSettings).toHaveBeenCalled();
});

test("offline, it explains that a connection is needed", async () => {
  await renderEditor({ isOnline: false });

  await pressControl("button", "Change photo");

  expect(screen.getByText("Changing your photo needs a connection.")).toBeOnTheScreen();
});
