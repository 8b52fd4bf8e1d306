import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";

import { IconButton } from "@/components/ui/IconButton";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            size="sm"
            tone="muted"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
