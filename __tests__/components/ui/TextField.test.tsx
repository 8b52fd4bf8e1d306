import { zodResolver } from "@hookform/resolvers/zod";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { FormTextField } from "@/components/ui/FormTextField";
import { SearchField } from "@/components/ui/SearchField";
import { TextField } from "@/components/ui/TextField";

function NameForm() {
  const { control } = useForm({
    mode: "onChange",
    defaultValues: { name: "" },
    resolver: zodResolver(z.object({ name: z.string().min(2, "Too short") })),
  });
  return <FormTextField control={control} name="name" label="Name" />;
}

test("an error replaces the hint", () => {
  render(<TextField label="Handle" hint="Letters and digits" error="Already taken" />);

  expect(screen.queryByText("Letters and digits")).toBeNull();
});

test("the counter is hidden far from maxCharacters", () => {
  render(<TextField label="Win" value="short" maxCharacters={280} />);

  expect(screen.queryByText(/left/)).toBeNull();
});

test("the counter counts an emoji sequence as one character", () => {
  render(<TextField label="Win" value={`${"a".repeat(278)}👩🏽‍🎤`} maxCharacters={280} />);

  expect(screen.getByText("1 left")).toBeOnTheScreen();
});

test("the counter shows the excess over maxCharacters", () => {
  render(<TextField label="Win" value={"a".repeat(283)} maxCharacters={280} />);

  expect(screen.getByText("3 too many")).toBeOnTheScreen();
});

test("FormTextField shows its field's validation error", async () => {
  render(<NameForm />);

  fireEvent.changeText(screen.getByLabelText("Name"), "M");

  expect(await screen.findByRole("alert", { name: "Too short" })).toBeOnTheScreen();
});

test("SearchField's clear button empties the query", () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" value="dvorak" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole("button", { name: "Clear search" }));

  expect(onChangeText).toHaveBeenCalledWith("");
});
