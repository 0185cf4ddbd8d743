import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import type {Account} from '#common/accounts';
import provider from '../../../../../provider.json';
import {fontRuns, FONTS} from './fonts';

const INK = {heading: '#0F172A', muted: '#475569', rule: '#CBD5E1', inset: '#F1F5F9'};
const MARGIN = 54;
const WIDTH = 612 - 2 * MARGIN;
/** A figure's column is as wide as it needs, between these. */
const FIGURE_WIDTH = {least: 84, most: 170};
const PART_INDENT = 14;
/** Without the name and the payee, whose lengths vary. */
const STUB_HEIGHT = 150;

interface Pen {
  size?: number;
  bold?: boolean;
  color?: string;
}

interface RowLook {
  note?: string;
  bold?: boolean;
  /** It is counted in the row above, so its figure stands clear of the column that adds up. */
  isPart?: boolean;
  /** It is never the last thing on a page. A bold row opens a group, unless this says otherwise. */
  staysWithNext?: boolean;
}

/** A letter-size document on the provider's letterhead, written from top to bottom. */
export class Paper {
  private readonly doc: PDFKit.PDFDocument;
  /** Repeated when its rows run on to another page. */
  private openHeading?: string;

  constructor(
    private readonly title: string,
    private readonly account: Account,
  ) {
    this.doc = new PdfDocument({
      size: 'LETTER',
      margins: {top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12},
      font: FONTS.regular,
      bufferPages: true,
      lang: 'en-US',
      info: {Title: title, Author: provider.name},
    });
  }

  private pen({size = 10, bold = false, color = INK.heading}: Pen = {}) {
    return this.doc.font(bold ? FONTS.bold : FONTS.regular, size).fillColor(color);
  }

  /** Writes text that may need the extra font, keeping both fonts on one baseline. */
  private write(text: string, pen: Pen, [x, y]: [number, number], width: number): void {
    const runs = fontRuns(text);
    const baseline = (-FONTS.regular.ascent / FONTS.regular.unitsPerEm) * (pen.size ?? 10);
    const bottom = y + this.pen(pen).currentLineHeight(true);
    Object.assign(this.doc, {x, y});
    for (const run of runs) {
      const options = {width, baseline, continued: run !== runs.at(-1)};
      if (run.isExtra) {
        // Given features, pdfkit shapes a line whole, which keeps right-to-left words in order.
        this.pen(pen)
          .font(FONTS.extra!)
          .text(run.text, {...options, features: []});
      } else {
        this.pen(pen).text(run.text, options);
      }
    }
    this.doc.y = Math.max(this.doc.y, bottom);
  }

  private heightOf(text: string, pen: Pen, width: number): number {
    const height = this.pen(pen).heightOfString(text, {width});
    return fontRuns(text).some(run => run.isExtra)
      ? Math.max(height, this.doc.font(FONTS.extra!).heightOfString(text, {width}))
      : height;
  }

  private writeAddressee(x: number, y: number, width: number): void {
    const {name, serviceAddress} = this.account;
    const {line1, city, state, zip} = serviceAddress;
    this.write(name, {size: 11, bold: true}, [x, y], width);
    this.writeLines([line1, `${city}, ${state} ${zip}`], {}, x, width);
  }

  private writeLines(lines: string[], pen: Pen, x: number, width: number): void {
    lines.forEach(line => this.write(line, pen, [x, this.doc.y], width));
  }

  private makeRoom(height: number): void {
    if (this.doc.y + height > this.doc.page.maxY()) {
      this.doc.addPage();
      if (this.openHeading) {
        this.writeHeading(`${this.openHeading} (continued)`);
      }
    }
  }

  private writeHeading(text: string): void {
    this.pen({size: 12, bold: true, color: provider.colors.brand}).text(text, MARGIN, this.doc.y);
    this.doc.y += 3;
  }

  /** The provider's band, the addressee, and the figure that matters most beside it. */
  letterhead(figure: {label: string; value: string; note: string}, facts: string[] = []): void {
    const {doc, account} = this;
    const half = WIDTH / 2 - 12;
    doc.rect(0, 0, doc.page.width, 96).fill(provider.colors.brand);
    this.pen({size: 20, bold: true, color: 'white'}).text(provider.name, MARGIN, 24);
    this.pen({size: 11, color: 'white'}).text(this.title);

    const boxLeft = MARGIN + WIDTH / 2;
    doc.roundedRect(boxLeft, 116, WIDTH / 2, 84, 10).fill(INK.inset);
    this.pen({size: 9, bold: true, color: INK.muted}).text(
      figure.label.toUpperCase(),
      boxLeft + 14,
      126,
    );
    this.pen({size: 22, bold: true}).text(figure.value);
    this.pen({color: INK.muted}).text(figure.note);

    this.writeAddressee(MARGIN, 116, half);
    this.writeLines(
      [`Account ${account.accountNumber}`, ...facts],
      {color: INK.muted},
      MARGIN,
      half,
    );
    doc.y = Math.max(doc.y, 200) + 4;
  }

  heading(text: string): void {
    this.openHeading = undefined;
    this.doc.y += 14;
    this.makeRoom(64);
    this.writeHeading(text);
    this.openHeading = text;
  }

  /** A label with a figure, or with several in columns. */
  row(label: string, value: string | string[], look: RowLook = {}): void {
    const {doc} = this;
    const {note, bold, isPart, staysWithNext = bold} = look;
    const pen = isPart ? {size: 9, color: INK.muted} : {bold};
    const notePen = {size: 8.5, color: INK.muted};
    const figures = [value].flat();
    const widest = Math.max(...figures.map(figure => this.pen(pen).widthOfString(figure) + 2));
    const column = Math.min(Math.max(widest, FIGURE_WIDTH.least), FIGURE_WIDTH.most);
    const left = MARGIN + (isPart ? PART_INDENT : 0);
    const figuresLeft = MARGIN + WIDTH - column * (figures.length + Number(isPart ?? 0));
    const width = figuresLeft - left - 8;
    const labelHeight = this.heightOf(label, pen, width);
    const height =
      Math.max(
        labelHeight + (note ? this.heightOf(note, notePen, width) : 0),
        ...figures.map(figure => this.heightOf(figure, pen, column)),
      ) + 7;
    this.makeRoom(height + (staysWithNext ? 36 : 0));
    const top = doc.y;
    if (bold) {
      doc.rect(MARGIN - 4, top, WIDTH + 8, height).fill(INK.inset);
    }
    this.write(label, pen, [left, top + 3], width);
    figures.forEach((figure, at) =>
      this.pen(pen).text(figure, figuresLeft + at * column, top + 3, {
        width: column,
        align: 'right',
      }),
    );
    if (note) {
      this.write(note, notePen, [left, top + 3 + labelHeight], width);
    }
    doc.y = top + height;
    doc
      .moveTo(MARGIN - 4, doc.y)
      .lineTo(MARGIN + WIDTH + 4, doc.y)
      .lineWidth(0.4)
      .stroke(INK.rule);
  }

  paragraph(text: string): void {
    this.makeRoom(28);
    this.write(text, {size: 9, color: INK.muted}, [MARGIN, this.doc.y + 4], WIDTH);
  }

  /** The slip that goes back with a check, at the foot of the last page. */
  stub({facts, payee, advice}: {facts: string[]; payee: string[]; advice: string}): void {
    const {doc} = this;
    const [right, half] = [MARGIN + WIDTH / 2, WIDTH / 2 - 12];
    const small = {size: 8.5, color: INK.muted};
    const height =
      STUB_HEIGHT +
      this.heightOf(this.account.name, {size: 11, bold: true}, half) +
      14 * payee.length;
    this.openHeading = undefined;
    this.makeRoom(height + 12);
    const top = doc.page.maxY() - height;
    doc
      .moveTo(0, top)
      .lineTo(doc.page.width, top)
      .lineWidth(0.8)
      .dash(4, {})
      .stroke(INK.muted)
      .undash();
    this.write(
      'To pay by mail, cut here and send this stub with your check',
      {bold: true},
      [MARGIN, top + 8],
      WIDTH,
    );
    this.writeLines([advice], small, MARGIN, WIDTH);
    const columnsTop = doc.y + 10;
    this.writeAddressee(MARGIN, columnsTop, half);
    this.write('MAIL TO', {...small, bold: true}, [MARGIN, doc.y + 12], half);
    this.writeLines(payee, {bold: true}, MARGIN, half);
    doc.y = columnsTop;
    this.writeLines([`Account ${this.account.accountNumber}`, ...facts], {}, right, WIDTH / 2);
    const boxTop = doc.y + 8;
    doc
      .roundedRect(right, boxTop, WIDTH / 2, 30, 6)
      .lineWidth(0.8)
      .stroke(INK.muted);
    this.write('Amount enclosed  $', {bold: true}, [right + 10, boxTop + 8], half);
  }

  finish(): Promise<Buffer> {
    const {doc} = this;
    const {count} = doc.bufferedPageRange();
    for (let page = 0; page < count; page += 1) {
      doc.switchToPage(page);
      doc.page.margins.bottom = 0;
      const footer = `${provider.name} · ${provider.supportPhone} · Page ${page + 1} of ${count}`;
      this.pen({size: 8, color: INK.muted}).text(footer, MARGIN, doc.page.height - MARGIN + 8, {
        width: WIDTH,
        align: 'center',
      });
    }
    const bytes = buffer(doc);
    doc.end();
    return bytes;
  }
}
