import { QueryClientProvider } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { UiProvider } from "@/components/ui/UiProvider";
import { ServicesContext } from "@/context/ServicesContext";
import { StoresContext } from "@/context/StoresContext";

import { createTestServices } from "./createTestServices";
import { createTestStores, flushPromises } from "./createTestStores";

/**
 * Renders `element` as the route "/" of a signed-in user, on the real stores and `createTestServices(options)`.
 * Any other path shows an empty route, so `expect(screen).toHavePathname(path)` asserts a navigation.
 * expo-router turns on Jest's fake timers.
 */
export async function renderScreen(element, options = {}) {
  const services = createTestServices(options);
  const stores = await createTestStores(services);

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <QueryClientProvider client={stores.queryClient}>
            <UiProvider>{children}</UiProvider>
          </QueryClientProvider>
        </StoresContext>
      </ServicesContext>
    );
  }

  renderRouter({ index: () => element, "[...path]": () => null }, { wrapper: Providers });
  await act(flushPromises);
  return { services, stores };
}
