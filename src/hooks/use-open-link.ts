import { useToast } from "@/components/ui/toast";
import { useServices } from "@/services/services";

/** Returns a function that opens `url`, and shows `failureMessage` when no app handles it. */
export function useOpenLink(): (url: string, failureMessage?: string) => void {
  const { openLink } = useServices();
  const { showWarningToast } = useToast();
  return (url, failureMessage = "No app on this phone can open that link.") => {
    openLink(url).catch(() => showWarningToast(failureMessage));
  };
}
