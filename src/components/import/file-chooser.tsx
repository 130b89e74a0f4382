import { router } from 'expo-router';

import type { RouteImportErrorCode } from '@/domain/route/route-import-error';
import { useUnits } from '@/hooks/units/use-units';
import { describeImportError } from '@/utils/import/describe-import-error';

import { IllustratedCard } from '../illustration/illustrated-card';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

interface FileChooserProps {
  /** Why the previous file was refused. */
  errorCode: RouteImportErrorCode | null;
  isPicking: boolean;
  onPickFile: () => void;
}

export function FileChooser({ errorCode, isPicking, onPickFile }: FileChooserProps) {
  const units = useUnits();
  const error = errorCode && describeImportError(errorCode, units);
  return (
    <>
      {error && <Banner tone="danger" title={error.title} message={error.detail} />}
      <IllustratedCard sky="clear">
        <Text variant="heading" role="heading">
          Where are you riding?
        </Text>
        <Text color="muted">
          Choose a GPX, TCX or FIT file from your route planner or bike computer. It stays on this
          phone.
        </Text>
        <Button
          label={error ? 'Choose another file' : 'Choose file'}
          icon="file"
          isBusy={isPicking}
          onPress={onPickFile}
          className="mt-1"
        />
      </IllustratedCard>
      <ListGroup>
        <ListRow
          icon="share"
          title="From a chat or an email"
          subtitle="Open the file, tap Share and choose Ridevane."
        />
        <ListRow
          icon="link"
          title="From Strava or Ride with GPS"
          subtitle="Connect to bring in your saved routes."
          onPress={() => router.navigate('/connections')}
        />
      </ListGroup>
    </>
  );
}
