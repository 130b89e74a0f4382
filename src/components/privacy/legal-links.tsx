import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';

import { TextLink } from '../ui/text-link';

export function LegalLinks() {
  const { termsUrl, privacyPolicyUrl } = useServices().storeListing;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {termsUrl !== null && <TextLink label="Terms of use" url={termsUrl} />}
      {privacyPolicyUrl !== null && <TextLink label="Privacy policy" url={privacyPolicyUrl} />}
    </View>
  );
}
