import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import {formatGb, type Usage} from '#common/usage';
import {Copy} from '../../components/basics/Copy';
import {Callout} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Row, Rows} from '../../components/cards/Rows';

export function PaceWarning({forecast}: Pick<Usage, 'forecast'>) {
  return forecast?.runsOutOn ? (
    <Callout
      tone="warning"
      icon="speedometer"
      title={`On pace to run out around ${formatDay(forecast.runsOutOn)}`}
      message={`Use under ${formatGb(forecast.dailyBudgetGb ?? 0)} GB a day to stay inside`}
    />
  ) : null;
}

export function OutlookCard({forecast, overage}: Pick<Usage, 'forecast' | 'overage'>) {
  return (
    <Card title="By the end of this cycle">
      {!forecast && <Copy>A forecast needs five days of readings.</Copy>}
      <Rows>
        {forecast && (
          <Row
            label="Likely total"
            value={`${formatGb(forecast.likelyGb, 0)} GB`}
            note={`Probably between ${formatGb(forecast.lowGb, 0)} and ${formatGb(forecast.highGb, 0)} GB.`}
          />
        )}
        {forecast && forecast.dailyBudgetGb !== null && (
          <Row label="To stay inside" value={`${formatGb(forecast.dailyBudgetGb)} GB a day`} />
        )}
        {overage && overage.likelyCents > 0 && (
          <Row
            label="Estimated overage"
            value={formatMoney(overage.likelyCents)}
            note={`${formatMoney(overage.soFarCents)} so far. Each ${overage.blockGb} GB over costs ${formatMoney(overage.blockCents)}, up to ${formatMoney(overage.capCents)}.`}
          />
        )}
      </Rows>
    </Card>
  );
}
