import { router } from "expo-router";

export function openCve(cveId: string): void {
  router.push({ pathname: "/cves/[id]", params: { id: cveId } });
}
