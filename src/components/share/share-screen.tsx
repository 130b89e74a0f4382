import { useRouteDetail } from '@/hooks/route-detail/use-route-detail';
import { useStartParam } from '@/hooks/route-detail/use-start-param';
import type { ReadyRouteInputs } from '@/hooks/routes/use-route-inputs';

import { SharePreview } from './share-preview';
import { ForecastAgeBanner } from '../forecast/forecast-age-banner';
import { VerdictPlaceholder } from '../route-detail/verdict-placeholder';
import { Screen } from '../ui/screen';

export function ShareScreen({ routeInputs }: { routeInputs: ReadyRouteInputs }) {
  const { route, inputs, forecastRefresh } = routeInputs;
  const { startAt } = useStartParam(inputs.geometry.timeZone);
  const { detail, isComputing } = useRouteDetail(routeInputs, startAt);
  return (
    <Screen>
      {/* A new forecast remounts the preview, so its map snapshot always matches its score. */}
      {detail && !isComputing ? (
        <>
          <ForecastAgeBanner
            fetchedAt={route.forecast?.fetchedAt ?? null}
            refresh={forecastRefresh}
          />
          <SharePreview route={route} detail={detail} />
        </>
      ) : (
        <VerdictPlaceholder isComputing={isComputing} refresh={forecastRefresh} />
      )}
    </Screen>
  );
}
