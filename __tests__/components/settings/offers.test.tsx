import { act, screen } from "expo-router/testing-library";

import { createSettings } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { PasskeyOffer } from "@/components/settings/PasskeyOffer";
import { TimeZoneOffer } from "@/components/settings/TimeZoneOffer";

describe("TimeZoneOffer", () => {
  async function renderOffer(deviceTimeZone: string) {
    const locale = { getTimeZone: jest.fn(() => deviceTimeZone) };
    const server = { settings: createSettings({ timeZone: "Asia/Kolkata" }) };
    return renderScreen(<TimeZoneOffer />, { server, device: { locale } });
  }

  test.each(["Asia/Kolkata", "Asia/Calcutta", "Mars/Olympus_Mons"])(
    "is hidden for the device zone %s",
    async (timeZone) => {
      await renderOffer(timeZone);

      expect(screen.queryByRole("button")).toBeNull();
    },
  );

  test("appears when the app returns in another zone", async () => {
    const { device } = (await renderOffer("Asia/Kolkata")).services;

    device.locale.getTimeZone.mockReturnValue("America/Los_Angeles");
    await act(async () => device.appState.emit(true));

    expect(screen.getByText("Switch to Los Angeles time?")).toBeOnTheScreen();
  });

  test("switching stores the device's zone", async () => {
    const { stores } = await renderOffer("Asia/Tokyo");

    await pressControl("button", "Switch");

    expect(stores.practiceLog.settings.getState().timeZone).toBe("Asia/Tokyo");
  });

  test("declining hides it", async () => {
    await renderOffer("Asia/Tokyo");

    await pressControl("button", "Keep it");

    expect(screen.queryByRole("button")).toBeNull();
  });
});

describe("PasskeyOffer", () => {
  async function renderAfterOnboarding(isSupported: boolean) {
    const { stores } = await renderScreen(<PasskeyOffer />, {
      device: { passkeys: { isSupported: () => isSupported } },
    });
    await act(() => stores.offers.update((state) => ({ ...state, isPasskeyOffered: true })));
  }

  test("is hidden without support", async () => {
    await renderAfterOnboarding(false);

    expect(screen.queryByRole("button")).toBeNull();
  });

  test("declining hides it", async () => {
    await renderAfterOnboarding(true);

    await pressControl("button", "Not now");

    expect(screen.queryByRole("button")).toBeNull();
  });
});
