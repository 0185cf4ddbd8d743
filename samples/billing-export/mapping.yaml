# How to read this billing system's export. docs/mapping.md describes each setting.
encoding: windows-1252
dateOrder: day-first
columns:
  account_number: SUB_NO
ignore: [balances.csv]

files:
  # Each row is both an account and its balance on the day that we took over.
  - name: SUBSCRIBERS_*.TXT
    parts:
      - kind: accounts
        columns:
          name: SUB_NM
          status: STAT_CD
          line1: SVC_ADDR
          city: SVC_CITY
          zip: POSTAL
          services: LOB_CD
          phone: HOME_TEL
          autopay_elsewhere: EFT_FLG
        values:
          status: {A: active, NP: suspended, X: closed}
          services: {D: internet, VD: tv internet, VDT: tv internet phone}
        constants: {state: WI}
      - kind: opening-balances
        columns: {balance: CONV_BAL, due_date: CONV_DUE_DT}
        constants: {as_of: 2026-12-15}

  - name: ARTRANS_*.TXT
    splitBy: TRN_CD
    skip: [MEM]
    columns: {amount: TRN_AMT}
    parts:
      - when: [CHG, TAX, BAL, DUE]
        kind: statements
        columns:
          invoice_number: DOC_NO
          issued_on: TRN_DT
          period_start: FROM_DT
          period_end: THRU_DT
          due_date: PAY_BY_DT
          total: DOC_AMT
          label: TRN_DESC
          reference: XREF_NO
          type: TRN_CD
          franchise_authority: FRAN_CD
          contract_ends: CTR_END_DT
          tv_programming: PGM_FLG
          promotion_ends: PROMO_END_DT
          after_promotion: STD_AMT
        values:
          type: {CHG: charge, TAX: tax, BAL: summary, DUE: total_due}
          franchise_authority:
            F1: Example City Cable Commission, 1 Main St, Madison, WI 53703. 608-555-0100.
            F2: Example County Cable Board, 40 Court St, Verona, WI 53593. 608-555-0109.
      - when: PMT
        kind: payments
        columns: {reference: DOC_NO, paid_on: TRN_DT, channel: SRC_CD}
        values:
          channel: {01: mail, 02: payment_center}
        # The export writes a payment as a negative amount.
        negate: [amount]
      - when: ADJ
        kind: adjustments
        columns: {reference: DOC_NO, posted_on: TRN_DT, description: TRN_DESC}
      - when: NSF
        kind: reversals
        columns: {reference: DOC_NO, payment: XREF_NO, reversed_on: TRN_DT}
        constants: {reason: returned}

  - name: HSD_METER_*.TXT
    parts:
      - kind: cycles
        columns:
          cycle_start: FROM_DT
          cycle_end: THRU_DT
          name: TIER_CD
          down_mbps: TIER_CD
          up_mbps: TIER_CD
        values:
          name: {T3: Internet 300, T5: Internet 500}
          down_mbps: {T3: 300, T5: 500}
          up_mbps: {T3: 10, T5: 20}
        constants: {allowance_gb: 1024}
      - kind: usage
        columns: {date: READ_DT, gb: QTY}

  - name: CPE_*.TXT
    kind: devices
    columns: {mac: HW_ADDR, type: EQP_CD, model: EQP_DESC, online: POLL_CD, removed: INV_STAT}
    values:
      type: {CM: modem, STB: cable_box}
      online: {UP: yes, DN: no}
      removed: {OUT: no, RET: yes}
