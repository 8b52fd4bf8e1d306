export { RootLayout as default } from "@/components/navigation/RootLayout";
export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/RouteErrorBoundary";
