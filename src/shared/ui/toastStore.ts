export * from "@/shared/toast/toastStore";
