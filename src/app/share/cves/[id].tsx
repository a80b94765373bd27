export { default } from "@/app/cves/[id]";
