import { Screen } from "@/components/ui/Screen";

export function SignInFlow() {
  return <Screen>{null}</Screen>;
}
