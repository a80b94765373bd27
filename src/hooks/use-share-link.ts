import { useToast } from "@/components/ui/toast";
import { buildShareUrl, type ShareTarget } from "@/lib/share-url";
import { useServices } from "@/services/services";

/** Returns a function that opens the share sheet with `title` and the link to `target`. */
export function useShareLink(): (title: string, target: ShareTarget) => void {
  const { apiUrl, sharing } = useServices();
  const { showErrorToast } = useToast();
  return (title, target) => {
    sharing.shareText(`${title}\n${buildShareUrl(apiUrl, target)}`).catch(showErrorToast);
  };
}
