export { default } from "@/app/items/[id]";
