import { createTestUser } from "@/__tests__/support/backend";

test.each(["a/b", "__user__", "a".repeat(129)])(
  "a callable refuses the id %s as invalid input",
  async (id) => {
    const { api } = await createTestUser();

    await expect(api.blocks.unblockUser(id)).rejects.toMatchObject({ reason: "invalidInput" });
  },
);
