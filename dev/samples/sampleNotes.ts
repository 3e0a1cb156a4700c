import type { BuiltinFormatKey } from '@preread/core/formats';
import type { Language } from '@preread/core/records';

export interface SampleNotes {
  name: string;
  formatKey: BuiltinFormatKey;
  language: Language;
  notes: string;
}

/** Fictional notes in the rough style of an executive after a meeting. */
export const SAMPLE_NOTES: readonly SampleNotes[] = [
  {
    name: 'Board update',
    formatKey: 'board-update',
    language: 'en',
    notes: `Q4 revenue 4.2M vs plan 4.6M, two enterprise deals slipped
gross margin 61%, up from 58% in Q3
cash 11.8M at 31 December, unaudited
churn down to 2.1%
ask: approve 1.5M for the Rotterdam warehouse by 21 January
risk: our largest customer is 18% of revenue and renews in June. Maria owns the renewal
freight costs could rise 7% from April, Tom is negotiating a fixed rate
Halden deal worth 380k should close 14 March
we forecast Q1 revenue of 4.9M
Priya sends the revised budget by 5 February
someone must call the bank about the credit line`,
  },
  {
    name: 'Executive weekly',
    formatKey: 'executive-weekly',
    language: 'en',
    notes: `week 12: on track overall, but the billing migration is late
- bookings 310k vs target 350k, last week 295k
- support backlog down to 84 tickets from 140
- shipped the new onboarding flow on Tuesday
- signed Corvane Logistics for 96k a year
- billing migration blocked on legal review, need Dana to clear it by Friday
- decision needed: extend the contractor team for 6 weeks, costs 48k
next week
- Luis will launch the pricing test
- Amara to finish interviews for head of support`,
  },
  {
    name: 'Investor memo',
    formatKey: 'investor-memo',
    language: 'en',
    notes: `November was our best month so far, MRR $212k, up 9% on October
cash $3.4M at 30 November, burn $240k/mo, runway 14 months
signed 11 new customers including Brightwell Clinics
hired a VP Sales, starts 6 January
missed the Android launch because the security audit took 5 weeks
lost Fenwick ($9k MRR) over missing single sign-on
we plan to ship single sign-on by 28 February
Series A target $12M, timing TBC
need introductions to hospital procurement leads in Germany`,
  },
  {
    name: 'War-room brief',
    formatKey: 'war-room-brief',
    language: 'en',
    notes: `card payments failed in the EU from 02:10 UTC. Noor leads the response
as of 06:30 UTC 70% of traffic is restored
about 12,400 orders affected, €860k of sales delayed
confirmed: an expired certificate at the payment gateway caused the outage
suspected: some customers were charged twice, not confirmed
no sign of data loss
Felix is replacing the remaining certificates by 08:00 UTC
Hanna is checking for duplicate charges by 10:00 UTC
need approval by 09:00 UTC for a €10 voucher per affected order
regulator must be told within 24 hours
next update 08:30 UTC`,
  },
  {
    name: '1:1 preparation',
    formatKey: 'one-to-one',
    language: 'en',
    notes: `meeting Jonas on Thursday, want to agree who owns the partner channel
last time he promised the hiring plan, delivered 3 May
I still owe him the budget for 2 analysts
partner pipeline fell from 1.9M to 1.2M, need to understand why
should we drop the reseller deal? not decided
feedback: his April forecast came 4 days late and the board pack went out without it
he handled the Ostrava escalation well and the customer renewed
ask him for a partner plan by 30 May
I will confirm the analyst budget by 20 May`,
  },
  {
    name: 'Decision brief',
    formatKey: 'decision-brief',
    language: 'en',
    notes: `the executive committee must decide by 15 September whether to replace the finance system
vendor support for the current system ends 31 March 2028
month-end close takes 11 days today
option A: upgrade in place, £420k, 5 months
option B: move to a hosted system, £690k, 9 months
I recommend option B because it cuts running costs by £150k a year
we assume headcount stays near 480
risk: data migration could delay the year-end audit, Elena owns this
the contract cannot be cancelled in the first 3 years
if approved, Raj signs the contract by 1 October`,
  },
  {
    name: 'Styreoppdatering',
    formatKey: 'board-update',
    language: 'no',
    notes: `Omsetning 4,2 mill. kr i tredje kvartal mot budsjett 4,5 mill. kr
avviket skyldes forsinket leveranse til Bergen
bankinnskudd 6 200 000 kr per 30. september, urevidert
ber styret godkjenne 850 000 kr til ny pakkelinje innen 5. november
risiko: strømprisen kan øke kostnadene med 12 %, Ingrid har ansvaret
vi venter omsetning på 5,1 mill. kr i fjerde kvartal
Ola leverer revidert budsjett innen 20. november`,
  },
  {
    name: 'Entscheidungsvorlage',
    formatKey: 'decision-brief',
    language: 'de',
    notes: `Der Vorstand muss bis 12. Mai über die zweite Fertigungslinie entscheiden
Auslastung liegt bei 94 %, Lieferzeit 7 Wochen
Option 1: neue Linie in Kassel für 2,4 Mio. €
Option 2: Fremdfertigung für 610.000 € pro Jahr
Ich empfehle die neue Linie, weil sie sich nach 4 Jahren rechnet
Annahme: die Nachfrage wächst um 8 % pro Jahr
Risiko: die Genehmigung könnte sich verzögern, verantwortlich ist Frau Albers
Herr Yilmaz holt bis 30. Mai drei Angebote ein`,
  },
];
