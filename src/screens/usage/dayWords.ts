import {formatGb, type UsageDay} from '#common/usage';

function notesOn({gb, partial, heavy}: UsageDay): string[] {
  return [
    gb === null && 'not reported',
    partial && 'part of the day',
    heavy && 'unusually heavy',
  ].flatMap(note => note || []);
}

export const downloadGbOf = ({gb, uploadGb}: UsageDay) =>
  gb === null || uploadGb === null ? null : gb - uploadGb;

export const hasUploads = (days: UsageDay[]) => days.some(day => day.uploadGb !== null);

export const describeDay = (day: UsageDay) =>
  [...(day.gb === null ? [] : [`${formatGb(day.gb)} GB`]), ...notesOn(day)].join(', ');

export const describeSplit = ({gb, uploadGb}: UsageDay) =>
  gb === null || uploadGb === null
    ? undefined
    : `${formatGb(gb - uploadGb)} GB download, ${formatGb(uploadGb)} GB upload`;

export function daysAsCsv(days: UsageDay[]): string {
  const rows = days.map(day => [
    day.date,
    day.gb?.toFixed(2),
    notesOn(day).join(' and '),
    downloadGbOf(day)?.toFixed(2),
    day.uploadGb?.toFixed(2),
  ]);
  const width = hasUploads(days) ? 5 : 3;
  return [['date', 'gb', 'note', 'download_gb', 'upload_gb'], ...rows]
    .map(row => `${row.slice(0, width).join(',')}\r\n`)
    .join('');
}
