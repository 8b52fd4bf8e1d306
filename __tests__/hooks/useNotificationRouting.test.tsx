import { act, screen } from "expo-router/testing-library";

import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { useNotificationRouting } from "@/hooks/notifications/useNotificationRouting";

function RoutingHost() {
  useNotificationRouting();
  return null;
}

test("a tapped notification opens its path", async () => {
  const { services } = await renderScreen(<RoutingHost />);

  act(() => services.device.pushGateway.tapNotification("/buddies"));

  expect(screen).toHavePathname("/buddies");
});
