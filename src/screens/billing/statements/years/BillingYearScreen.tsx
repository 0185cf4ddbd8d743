import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {TAXES_AND_FEES} from '#common/billLayout';
import {formatMoney} from '#common/money';
import {type BillingYear, describeMissingRecords} from '#common/years';
import {fetchDocument} from '../../../../api/pdfs';
import {Copy} from '../../../../components/basics/Copy';
import {Failure} from '../../../../components/cards/Callout';
import {Card} from '../../../../components/cards/Card';
import {Row, Rows, TotalRow} from '../../../../components/cards/Rows';
import {Pills} from '../../../../components/forms/Pills';
import {both, DataScreen} from '../../../../components/frame/DataScreen';
import {EmptyView} from '../../../../components/states/StateViews';
import {shareFile} from '../../../../device/files';
import {NotLoaded} from '../../activity/NotLoaded';
import {useYear, useYears} from '../../api';
import {MonthBars} from './MonthBars';

function fetchYearAs(format: 'pdf' | 'csv', {year, billedCents, paidCents, taxCents}: BillingYear) {
  const source = {
    params: {year: String(year)},
    filename: `billing-${year}.${format}`,
    edition: [billedCents, paidCents, taxCents].join('_'),
  };
  return format === 'pdf'
    ? fetchDocument('application/pdf', {...source, route: 'GET /v1/years/:year/pdf'})
    : fetchDocument('text/csv', {...source, route: 'GET /v1/years/:year/csv'});
}

function YearCards({summary}: {summary: BillingYear}) {
  const missingRecords = describeMissingRecords(summary);
  return (
    <>
      <Card title={`In ${summary.year}`}>
        <TotalRow label="Billed" value={formatMoney(summary.billedCents)} />
        <TotalRow label="Paid" value={formatMoney(summary.paidCents)} />
        {missingRecords ? <Copy kind="small">{missingRecords}</Copy> : null}
      </Card>
      {summary.months.some(month => month.items.length > 0) && (
        <MonthBars months={summary.months} />
      )}
      {summary.taxes.length > 0 && (
        <Card title={TAXES_AND_FEES}>
          <Rows>
            {summary.taxes.map(({label, amountCents}) => (
              <Row key={label} ink="body" label={label} value={formatMoney(amountCents)} />
            ))}
          </Rows>
          <TotalRow label="Total" value={formatMoney(summary.taxCents)} />
          <Copy kind="small">These are part of what was billed.</Copy>
        </Card>
      )}
    </>
  );
}

export function BillingYearScreen() {
  const years = useYears();
  const [year = years.data?.[0], setYear] = useState<string>();
  const query = useYear(year);
  const summary = query.data;
  const share = useMutation({
    mutationFn: async (format: 'pdf' | 'csv') => shareFile(await fetchYearAs(format, summary!)),
  });
  const shareAs = (format: 'pdf' | 'csv') => ({
    label: format.toUpperCase(),
    busy: share.isPending && share.variables === format,
    onPress: () => share.mutate(format),
  });
  return (
    <DataScreen
      query={summary ? {...both(years, query), data: years.data} : years}
      what="your year"
      title="Year at a glance"
      actions={
        summary && [
          {...shareAs('pdf'), icon: 'file-pdf-box'},
          {...shareAs('csv'), icon: 'table-arrow-down'},
        ]
      }>
      {all =>
        year ? (
          <>
            {all.length > 1 && (
              <Pills
                label="Year"
                options={all.map(each => [each, each])}
                value={year}
                onChange={setYear}
              />
            )}
            <Failure error={share.error} />
            {summary ? <YearCards summary={summary} /> : <NotLoaded query={query} what={year} />}
          </>
        ) : (
          <EmptyView
            icon="chart-bar"
            title="Nothing to add up yet"
            message="Your year will show here after your first bill."
          />
        )
      }
    </DataScreen>
  );
}
