export { RoutePreviewScreen as default } from '@/components/route/route-preview-screen';
