import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `the a an of to in on at by for with from into and or but as than that which our their
    its per between because`,
  stopWords: `is are was were be been being am has have had do does did will would shall should can
    could may might must i we you he she it they me us him her them my your his this these those
    there here who what when where why how not no so if then also too very just now still yet only
    all any some each both more most other such up down out over about after before while whether
    via vs versus against s t re ll ve d m get got stands stood stand totals totalled totaled
    amounts amounted reached came currently remains remain actually really um uh yeah okay ok well
    like oh mm hmm yes sorry figures numbers`,
  spellings: '_th _wh ly_ ght ould ed_ ship',
  inflectionSuffixes: 's es ed ing e y ies ied ly al als ment ments ion ions',
  phrases: {
    ask: `ask approve authorise authorize sign_off need_approval needs_approval for_approval
      approval_needed approval_required approval_is seek* decision_needed decision_required
      must_decide to_decide need_a_decision we_need i_need need_help need_intro* help_with propose
      proposes proposing recommend recommends go_ahead green_light request requested requesting
      requests_approval requests_a requests_the ask_for asks_for asks_the asks_that is_asked
      are_asked asking_for asking_the`,
    need: `need needs needed require requires required want wants would_like would_be_good
      looking_for asking hoping_for must_get please pls`,
    consent: `approval* ok_on ok_for ok_from ok_to board_ok a_yes signoff consent mandate backing
      endors* ratif* authoris* authoriz* permission a_decision a_call_on a_vote`,
    decision: `decide* decision* agreed approved resolved resolution voted adopted rejected chose
      chosen elected unanimous* signed_off`,
    risk: `risk* threat* concern concerns concerned worried worry exposure exposed breach*
      blocked blocker* blocking stuck delay* late slip* overdue overrun* shortfall*
      deficit* lawsuit* litigation penalt* outage* fail* lost loss losses lose losing miss
      missed problem* covenant* headroom vulnerab* shortage* behind_schedule behind_plan
      over_budget could_rise could_fall could_leave may_leave might_leave run_out runs_out
      dispute* fraud* recall fined injur* accident* resign* terminat* insolven* bankrupt*
      warned jeopard* danger* gets_tight is_tight investigating_us under_investigation
      leak* is_leaving`,
    possibility: 'could may might if unless likely',
    harm: `churn go_under go_bust hit hurt sue leave cancel stop strike default collapse pull
      pulls withdraw* cost_us walk_away`,
    deadline: `deadline* due by_end by_the_end no_later_than at_the_latest within until expir*
      cutoff`,
    before: 'by before',
    action: `will must shall needs_to need_to has_to have_to going_to plan_to plans_to action
      actions todo to_do follow_up next_step* owes owe sends to_send to_finish to_deliver`,
    owner: `owns own owner owners owned responsible accountable led_by assigned in_charge owes
      handles leads_the leads_on leads_this is_leading`,
    ownerVerb: 'owns will_own is_responsible will_lead',
    missingOwner: `someone_must someone_should someone_needs someone_has_to someone_to someone_ought
      someone_will somebody_must somebody_should somebody_needs somebody_has_to somebody_to
      somebody_will nobody_owns no_one_owns no_owner no_*_owner without_an_owner needs_an_owner
      owner_tbc owner_tbd unassigned unowned who_owns_this who_owns_it`,
    impersonalAction: `must_be_*ed needs_to_be_*ed need_to_be_*ed has_to_be_*ed have_to_be_*ed
      must_be_sent must_be_told must_be_paid needs_to_be_sent needs_to_be_done todo`,
    obligation: 'need_to must have_to',
    qualifier: `estimate estimated estimates subject_to conditional* contingent provided_that
      indicative if_approved`,
    caveat: `unaudited not_audited not_yet_audited pre_audit before_audit preliminar* prelim
      provisional* pro_forma non_binding excluding excl before_tax pre_tax not_*_audited
      not_*_*_audited pending_audit subject_to_audit to_be_audited`,
    approximation: `about around approx approximately roughly circa ca nearly almost up_to_a_maximum
      at_least at_most more_than less_than close_to`,
    negation: `not no never none nobody nothing neither nor without cannot can_t won_t don_t doesn
      didn isn aren wasn weren hasn haven_t hadn couldn shouldn wouldn`,
    impliedNegation: `lack* fail* miss* absen* reject* declin* refus* denie* deny yet_to outstanding
      pending await* remain* still free zero nil rule* exclud* avoid* against stop* cancel* halt*
      paus* postpon* defer* frozen freeze hold drop* unable unaffected unavailable unchanged
      unsigned unpaid unresolved unowned unassigned unfilled unused unhappy unharmed unlikely
      unwilling unnecessary unfinished unanimous* unapproved unanswered unsuccessful unsupported
      untested dissatisf* disagree* incomplete insufficient impossible irrevers* irrevocabl* non
      flat stable same intact behind below short off_track only`,
    exception: 'until before unless without',
    uncertainty: `not_decided not_yet_decided not_been_decided no_decision undecided not_confirmed
      not_yet_confirmed not_been_confirmed not_sure unsure unclear uncertain unknown open_question
      still_open remains_open suspected rumour* rumor*`,
    unconfirmed: `tbc tbd tba to_be_confirmed to_be_determined to_be_verified unconfirmed unverified
      double_check needs_checking iirc`,
    hedge: `maybe perhaps possibly probably i_think i_guess hopefully apparently presumably seems
      might could may`,
    tentative: `may might could would should whether if unless likel* unlikely possib* potential*
      probab* consider* propos* suggest* appear* seem* think* thought believ* guess* hope* suspect*
      tentative* pending await* open question* review* evaluat* option* depend* reportedly
      apparently presumably arguably yet_to to_be_decided remain*`,
    projection: 'expect* plan* target* aim* forecast* project* assum* once some over under up_to',
    correction: `actually correction corrected scratch_that i_mean i_meant sorry make_that
      should_read should_be no_wait revised_to restated updated_to changed_to moved_to pushed_to
      slipped_to slips_to turns_out wait_no is_now update_*_now`,
    replacement: 'not instead_of rather_than',
    alternative: 'or',
    attribution: 'says said reports thinks',
    comparison: 'up down budget* last prior previous',
    metric: `revenue* rev sales turnover arr mrr bookings ebitda ebit profit* margin* cash burn
      runway churn headcount debt leverage liquidity capex opex valuation nps retention backlog
      pipeline balance`,
    attendance: `attendee* attendance apologies participants observers facilitator board_members
      council_members officers minutes_were minutes_by minutes_are agenda present_were`,
    chatter: 'um uh mm hmm yeah yep okay hello hi thanks thank_you bye cool you_know lol haha chat',
    person: 'i we you he she they',
    reference: 'this it these those they he she',
    interrogative: `who what when where why how which should shall can could do does did is are was
      were will would has have any anyone anything`,
    clauseStart: `but and_then and_also and_we and_the and_i so also then however although whereas
      while because anyway okay finally secondly next_thing another_thing not_only not_just
      and_uh and_um the_risk_is the_*_risk_is`,
  },
  names: {
    honorifics: 'mr mrs ms miss dr prof sir',
    givenNames: `john james robert michael david richard joseph thomas tom charles chris christopher
      daniel matthew anthony paul steven steve andrew kevin brian george edward jason ryan eric
      peter sam alex ben bob mike jim joe tim mary patricia jennifer linda elizabeth barbara susan
      jessica sarah karen lisa nancy emily emma olivia sophia jane alice laura rachel anna maria
      michelle amanda kate priya raj ahmed mohammed wei`,
    companySuffixes: 'inc ltd llc llp plc corp',
    capitalizedTerms: `board directors director committee executive management leadership chair
      chairman president vice chief officer head manager treasurer secretary company group team
      council finance financial legal sales marketing operations operating engineering product
      technology security support compliance procurement audit human resources customer success
      annual general meeting option phase plan series project program programme quarter year united
      states kingdom european union europe english internet nobody someone everyone american british
      french dutch spanish swiss swedish danish norwegian nordic irish polish chinese italian
      steering risk investment investors shareholders`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `sure certainly of_course absolutely okay hello hi dear_board dear_board_members
      dear_directors dear_team here_is_the here_is_a here_is_your here's_the here's_a here's_your
      here_are_the below_is i_hope_this hope_this_helps let_me_know please_let_me_know feel_free_to
      please_feel_free if_you_have_any if_you_need_any would_you_like_me as_an_ai
      as_a_language_model as_requested i_have_rewritten i_have_tightened i've_rewritten
      i've_tightened best_regards kind_regards regards sincerely thank_you thank_you_for_your thanks
      happy_to_help`,
    fillerOpeners: `it_is_worth_noting_that it's_worth_noting_that it_is_important_to_note_that
      it's_important_to_note_that it_should_be_noted_that it_is_worth_mentioning_that
      it_is_important_to_highlight_that it_goes_without_saying_that please_note_that note_that
      we_are_pleased_to_report_that we_are_pleased_to_announce_that we_are_excited_to_announce_that
      needless_to_say, in_conclusion, in_summary, to_summarize, to_summarise, to_sum_up, all_in_all,
      at_the_end_of_the_day, as_you_know, as_mentioned, to_be_honest, overall, importantly, notably,
      interestingly, furthermore, moreover, additionally, clearly, essentially, of_course, sure,
      certainly, as_requested, honestly, frankly,`,
    fillerWords: 'basically obviously literally really',
    hedgeOpeners: `it_seems_that it_seems_like it_appears_that it_would_appear_that
      it_could_be_argued_that it_may_be_that i_think_that i_think i_believe_that i_believe
      we_believe_that we_believe we_think_that we_think we_feel_that in_my_opinion, in_our_opinion,
      perhaps maybe`,
    hedgeWords: `perhaps maybe arguably possibly probably potentially seemingly apparently
      presumably hopefully somewhat`,
  },
};
