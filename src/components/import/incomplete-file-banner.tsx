import { Banner } from '../ui/banner';

export function IncompleteFileBanner() {
  return (
    <Banner
      tone="warning"
      message="The end of this file is missing or damaged. Check that the distance looks right."
    />
  );
}
