import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import {type Forecast, formatGb, type Usage} from '#common/usage';
import {countOf} from '#common/words';
import {Callout} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Row, Rows} from '../../components/cards/Rows';

const describeBudget = (gb: number) =>
  gb < 1 ? `${formatGb(gb * 1000)} MB a day` : `${formatGb(gb)} GB a day`;

export function SilentMeter({silentSince}: Pick<Usage, 'silentSince'>) {
  return silentSince ? (
    <Callout
      tone="warning"
      title={`The meter has been silent since ${formatDay(silentSince)}`}
      message="Anything used since then is not in your total yet. It is added when readings come in."
    />
  ) : null;
}

export function PaceWarning({forecast}: Pick<Usage, 'forecast'>) {
  if (!forecast?.runsOutOn || forecast.tooEarly) {
    return null;
  }
  const words =
    forecast.dailyBudgetGb === null
      ? {
          title: 'You may be over already',
          message: 'At your pace, the time not yet measured would use what is left.',
        }
      : {
          title: `On pace to run out around ${formatDay(forecast.runsOutOn)}`,
          message: `Use under ${describeBudget(forecast.dailyBudgetGb)} to stay inside`,
        };
  return <Callout tone="warning" icon="speedometer" {...words} />;
}

function describeTotal(forecast: Forecast | null, missingDays: number) {
  if (!forecast || forecast.tooEarly) {
    return {
      value: 'Too early to tell',
      note: forecast
        ? 'The readings so far leave too wide a range. Check back in a few days.'
        : 'A forecast needs five days of readings.',
    };
  }
  const [low, high] = [formatGb(forecast.lowGb, 0), formatGb(forecast.highGb, 0)];
  const notes = [
    low !== high && `Probably between ${low} and ${high} GB.`,
    missingDays > 0 && `Includes an estimate for ${countOf(missingDays, 'missing day')}.`,
  ];
  return {value: `${formatGb(forecast.likelyGb, 0)} GB`, note: notes.filter(Boolean).join(' ')};
}

export function OutlookCard({usage: {forecast, overage, missingDays}}: {usage: Usage}) {
  const isEstimated = forecast !== null && !forecast.tooEarly;
  const overageCents = (isEstimated ? overage?.likelyCents : overage?.soFarCents) ?? 0;
  return (
    <Card title="By the end of this cycle">
      <Rows>
        <Row label="Likely total" {...describeTotal(forecast, missingDays)} />
        {forecast && forecast.dailyBudgetGb !== null && (
          <Row label="To stay inside" value={describeBudget(forecast.dailyBudgetGb)} />
        )}
        {overage && overageCents > 0 && (
          <Row
            label={isEstimated ? 'Estimated overage' : 'Overage so far'}
            value={formatMoney(overageCents)}
            note={`${isEstimated ? `${formatMoney(overage.soFarCents)} so far. ` : ''}Each ${overage.blockGb} GB over costs ${formatMoney(overage.blockCents)}, up to ${formatMoney(overage.capCents)}.`}
          />
        )}
      </Rows>
    </Card>
  );
}
