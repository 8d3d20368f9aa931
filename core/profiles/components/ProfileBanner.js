import defaultBanner from "@assets/covers/mixed-1.webp";
import { Photo } from "@core/components/ui/Photo";

export function ProfileBanner({ url, height }) {
  return <Photo url={url} rendition="medium" fallback={defaultBanner} style={{ height }} />;
}
