import {readFileSync} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {create as parseFont} from 'fontkit';
import PdfDocument from 'pdfkit';
import type {Account} from '#common/accounts';
import provider from '../../../../../provider.json';

/** Parsed once for the thread: parsing takes longer than laying out a statement. */
function openFont(name: string) {
  const file = require.resolve(`@expo-google-fonts/noto-sans/${name}/NotoSans_${name}.ttf`);
  // pdfkit takes a parsed font, though its types name only paths and bytes.
  return parseFont(readFileSync(file)) as unknown as string;
}

// The built-in fonts silently drop letters such as ễ and Ł.
const FONTS = {regular: openFont('400Regular'), bold: openFont('700Bold')};
const INK = {heading: '#0F172A', muted: '#475569', rule: '#CBD5E1', inset: '#F1F5F9'};
const MARGIN = 54;
const WIDTH = 612 - 2 * MARGIN;
const AMOUNT_WIDTH = 170;

interface Pen {
  size?: number;
  bold?: boolean;
  color?: string;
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
  letterhead(figure: {label: string; value: string; note: string}): void {
    const {doc, account} = this;
    const half = {width: WIDTH / 2 - 12};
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

    const {line1, city, state, zip} = account.serviceAddress;
    this.pen({size: 11, bold: true}).text(account.name, MARGIN, 122, half);
    this.pen().text(line1, half).text(`${city}, ${state} ${zip}`, half);
    this.pen({color: INK.muted}).text(`Account ${account.accountNumber}`, half);
    doc.y = Math.max(doc.y, 200) + 4;
  }

  heading(text: string): void {
    this.openHeading = undefined;
    this.doc.y += 14;
    this.makeRoom(64);
    this.writeHeading(text);
    this.openHeading = text;
  }

  row(label: string, value: string, {note, bold}: {note?: string; bold?: boolean} = {}): void {
    const {doc} = this;
    const left = {width: WIDTH - AMOUNT_WIDTH - 8};
    const right = {width: AMOUNT_WIDTH, align: 'right' as const};
    const notePen = {size: 8.5, color: INK.muted};
    const noteHeight = note ? this.pen(notePen).heightOfString(note, left) : 0;
    const labelHeight = this.pen({bold}).heightOfString(label, left) + noteHeight;
    const height = Math.max(labelHeight, doc.heightOfString(value, right)) + 7;
    // A bold row opens or closes a group, so it is never the last thing on a page.
    this.makeRoom(height + (bold ? 24 : 0));
    const top = doc.y;
    if (bold) {
      doc.rect(MARGIN - 4, top, WIDTH + 8, height).fill(INK.inset);
    }
    this.pen({bold}).text(label, MARGIN, top + 3, left);
    const noteTop = doc.y;
    doc.text(value, MARGIN + WIDTH - AMOUNT_WIDTH, top + 3, right);
    if (note) {
      this.pen(notePen).text(note, MARGIN, noteTop, left);
    }
    doc.y = top + height;
    doc
      .moveTo(MARGIN - 4, doc.y)
      .lineTo(MARGIN + WIDTH + 4, doc.y)
      .lineWidth(0.4)
      .stroke(INK.rule);
  }

  paragraph(text: string): void {
    this.pen({size: 9, color: INK.muted}).text(text, MARGIN, this.doc.y + 4, {width: WIDTH});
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
