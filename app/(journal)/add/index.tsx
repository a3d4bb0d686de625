export { CaptureFlow as default } from '@/components/capture/CaptureFlow';
