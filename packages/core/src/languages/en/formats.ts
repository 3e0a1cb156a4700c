import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Summary', 'The main result and the main concern, in two sentences.'],
      ['Decisions requested', 'What the board must approve or note, how much, and by when.'],
      [
        'Performance against plan',
        'Results and cash beside plan or last period, with the cause of each gap.',
      ],
      ['Risks and responses', 'Each risk with its size, owner and response.'],
      ['Outlook and next steps', 'What is forecast, and who delivers what by when.'],
    ],
    'executive-weekly': [
      ['Status', 'On track or not, and what changed this week.'],
      ['Key figures', 'Each measure beside its target and last week.'],
      ['Delivered', 'Finished outcomes only.'],
      ['Blockers and decisions', 'What is stuck, who can free it, and by when.'],
      ['Next week', 'Commitments, each with an owner.'],
    ],
    'investor-memo': [
      ['Summary', 'How the period went, good or bad.'],
      ['Metrics and runway', 'Revenue, growth, cash, monthly burn and months left.'],
      ['Progress', 'Customers signed, product shipped, people hired.'],
      ['Setbacks and risks', 'What was missed, why, and what changes.'],
      ['Priorities', 'Dated goals for the next period, including any raise.'],
      ['Requests', 'The introductions, hires or consents needed.'],
    ],
    'war-room-brief': [
      ['Situation', 'What happened, when, who leads, and the state at a stated time.'],
      ['Impact', 'People, customers, money and data affected.'],
      ['Known and unknown', 'Confirmed facts first, then what is only suspected.'],
      ['Actions under way', 'Each action with an owner and a time.'],
      ['Decisions needed', 'What leaders must authorise, and by when.'],
      ['Next update', 'Who has been told, who must be, and when the next brief comes.'],
    ],
    'one-to-one': [
      ['Outcome sought', 'Who the meeting is with, and the one thing to settle.'],
      ['Since last time', "Each side's commitments, kept or open."],
      ['Topics and questions', 'Up to three, the hardest first.'],
      ['Feedback', 'A specific example and its effect.'],
      ['Requests and next steps', 'Support needed and proposed commitments, with dates.'],
    ],
    'decision-brief': [
      ['Decision required', 'The question, who decides, and by when.'],
      [
        'Recommendation',
        "The author's choice, its cost and the deciding reason. Never choose for the author.",
      ],
      ['Facts and assumptions', 'What is known, kept apart from what is assumed.'],
      ['Options', 'Each alternative on the same criteria.'],
      ['Risks', 'What could go wrong, who owns it, and whether it can be undone.'],
      ['Next steps', 'The first actions if approved, with owners and dates.'],
    ],
  },
  uncoveredSection: 'Not covered in the notes.',
  omittedSection: 'Omitted here.',
  rolePrefixes: {
    summary: 'summary overview status headline situation purpose conclusion tldr',
    ask: 'ask decision request approval help resolution',
    figures:
      'figure metric kpi number financ budget cost revenue cash result performance impact sales balance',
    progress: 'progress deliver achieve highlight wins done complete milestone accomplish',
    risk: 'risk issue blocker concern threat setback lowlight problem challenge',
    nextSteps: 'next action outlook priorit goal roadmap follow forecast todo',
    recommendation: 'recommend proposal',
    options: 'option alternative scenario',
    feedback: 'feedback lesson',
    context: 'background context fact assumption topic discussion scope finding evidence',
  },
};
