import { openResources } from "@/__tests__/support/cleanup";

afterAll(() => openResources.closeAll());
