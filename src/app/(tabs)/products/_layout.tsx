export { TabStack as default } from "@/components/navigation/tab-stack";

export const unstable_settings = { anchor: "index" };
