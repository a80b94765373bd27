import { Button } from "@/components/ui/button";
import { useSignOut } from "@/hooks/session/use-session";

export function SignOutScreen() {
  const signOut = useSignOut();
  return <Button label="Sign out" onPress={() => void signOut()} />;
}
