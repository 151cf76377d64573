import { formatAge, formatUtcTime } from '@thirty-west/core/time';
import type { AirportWeather, FlightCategory } from '@thirty-west/core/weather';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import { useNow } from '@/shared/services';
import {
  Badge,
  Button,
  Card,
  Icon,
  Skeleton,
  Text,
  ValueRow,
  type IconName,
  type Tone,
} from '@/shared/ui';

import { WEATHER_OFFLINE_MESSAGE } from '../model/messages';
import { listMetarRows } from '../model/metarRows';
import { useAirportWeather } from '../model/useAirportWeather';

const CATEGORY_BADGES: Record<FlightCategory, { tone: Tone; icon: IconName }> = {
  VFR: { tone: 'good', icon: 'sunny' },
  MVFR: { tone: 'caution', icon: 'partly-sunny' },
  IFR: { tone: 'danger', icon: 'cloud' },
  LIFR: { tone: 'accent', icon: 'cloud' },
};

/** The space before each change group of a TAF. "PROB30 TEMPO" is one group. */
const TAF_GROUP_PATTERN = / (PROB\d\d(?: TEMPO)?|TEMPO|BECMG|FM\d{6})\b/g;

function RawReport({ caption, text }: { caption: string; text: string }): ReactElement {
  return (
    <View className="gap-xxs rounded-control bg-fill p-md">
      <Text size="hint" color="quiet">
        {caption}
      </Text>
      <Text selectable size="detail" weight="medium" color="secondary">
        {text}
      </Text>
    </View>
  );
}

function Reports({
  weather: { metar, taf },
  now,
}: {
  weather: AirportWeather;
  now: Date;
}): ReactElement {
  const units = useSettings();
  return (
    <>
      {metar ? (
        <>
          <View>
            {listMetarRows(metar, units).map((row) => (
              <ValueRow key={row.label} {...row} />
            ))}
          </View>
          <RawReport caption={`Observed ${formatUtcTime(metar.observedAt)}`} text={metar.raw} />
        </>
      ) : (
        <Text color="quiet">No current observation</Text>
      )}
      {taf && (
        <RawReport
          caption={`Forecast issued ${formatAge(taf.issuedAt, now)}`}
          text={taf.raw.replace(TAF_GROUP_PATTERN, '\n$1')}
        />
      )}
    </>
  );
}

function OfflineRow({ onRetry }: { onRetry?: () => void }): ReactElement {
  return (
    <View className="flex-row items-center gap-sm">
      <Icon name="cloud-offline-outline" />
      <Text color="quiet" className="flex-1">
        {WEATHER_OFFLINE_MESSAGE}
      </Text>
      {onRetry && <Button variant="text" label="Try again" onPress={onRetry} />}
    </View>
  );
}

/** The decoded METAR of an airport above its raw METAR and TAF. It loads and refreshes itself. */
export function AirportWeatherCard({ icao, title }: { icao: string; title: string }): ReactElement {
  const state = useAirportWeather(icao);
  const now = useNow();
  const metar = state.kind === 'ready' ? state.weather.metar : null;

  return (
    <Card className="gap-sm" testID={`airport-weather-${icao}`}>
      <View className="flex-row items-center gap-sm">
        <Text size="value" weight="bold" className="flex-1">
          {title}
        </Text>
        {metar && (
          <Text size="hint" color="quiet">
            {formatAge(metar.observedAt, now)}
          </Text>
        )}
        {metar?.flightCategory && (
          <Badge label={metar.flightCategory} {...CATEGORY_BADGES[metar.flightCategory]} />
        )}
      </View>
      {state.kind === 'loading' && <Skeleton heights={[120, 56]} />}
      {state.kind === 'offline' && <OfflineRow onRetry={state.retry} />}
      {state.kind === 'noReport' && <Text color="quiet">No report for {icao}</Text>}
      {state.kind === 'ready' && state.hasRefreshFailed && <OfflineRow />}
      {state.kind === 'ready' && <Reports weather={state.weather} now={now} />}
    </Card>
  );
}
