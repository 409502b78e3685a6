// Words for work, in the singular or the base form. Inflections and "re-" or "un-" are derived.
import { createWordSet } from '@/domain/parser/phrase';

/** Verbs that mean work wherever they start a description. */
export const WORK_VERBS = createWordSet(`
  adjust aerate align alter apply assemble assess attach babysit backfill bathe bleed build bury
  calibrate carry change clean clear configure connect consult convert create declutter degrease
  deice deliver demo demolish deodorize descale design dethatch develop diagnose dig disassemble
  disconnect disinfect dismantle dispose dredge edit enclose erect evacuate excavate extend extract
  fabricate fasten fertilize fix flatten fumigate hang haul hem inspect instal install insulate lay
  locate lube lubricate migrate move mow organize overseed pave pour powerwash prep prepare
  pressurewash proofread prune pull rake rebalance recondition redo reface refill refresh refurbish
  rehab reinforce reinstall relocate remodel remove renovate repair replace replant reroute reset
  restore resurface revise rewire rotate rototill run sandblast sanitize scarify scrape scrub secure
  sharpen shave shorten shovel splice spread stabilize straighten swap sweep teach tear thaw tidy
  tighten tow trace transcribe translate transplant troubleshoot tutor unblock unclog unjam unlock
  update upgrade upholster weatherize weld widen winterize wipe write
`);

/** Verbs that can also describe goods: "patch hole" is work, but "patch kit" is not. */
export const NOUN_VERBS = createWordSet(`
  auger backwash balance blow buff caulk coach cut detail drill dust fit float form frame glaze
  grade grind groom jet level load mop mount pack paint patch photograph plant plow point polish
  prime program raise sand scan scope seal service set shampoo shoot sister skim snake spray stain
  stretch stripe test texture till tint touch train treat trench tune vacuum walk wash waterproof
  work
`);

/** Goods that are verbs only before a place or a surface: "trim hedges", but "trim plate". */
export const MATERIAL_VERBS = createWordSet(`
  anchor cap charge check chip drain drywall edge fill film finish flash flush glue grease grout
  hook key line mud mulch pipe plaster plumb pump roof screen seed sheetrock shingle shock sod
  solder steam strip stucco tape tarp tile trim vent wallpaper wax weed wire wrap
`);

export const IRREGULAR_PAST_VERBS = createWordSet(
  'bled blew built dug hung laid made put ran shot swept taught tore wrote',
);

/** End in "-ed" but describe goods. Any other such word that starts a description is a verb. */
export const PARTICIPLE_ADJECTIVES = createWordSet(`
  assorted barbed braided brushed coated colored corrugated crushed distilled dyed engineered
  expanded galvanized heated insulated keyed laminated mixed molded perforated prefinished premixed
  recessed reclaimed recycled refurbished remanufactured shielded shredded tempered threaded treated
  unsanded vented
`);

/** Add nothing to a description that names the work. */
export const PLAIN_LABOR_NOUNS = createWordSet('labor labour time');

export const LABOR_NOUNS = createWordSet(
  ...PLAIN_LABOR_NOUNS,
  'manpower overtime helper assistant apprentice',
);

/** Make a line a service even when it is billed by time. */
export const RENTAL_NOUNS = createWordSet(`
  backhoe bobcat chipper compactor crane dehumidifier digger dumpster excavator hire jackhammer lift
  loader machine rent rental rented sander scaffold scaffolding skip sprayer steer storage tiller
  trailer trencher truck van
`);

/** Charges beside the work itself. */
export const FEE_NOUNS = createWordSet(`
  admin call callout charge delivery diem dispatch disposal dump fee freight handling insurance
  landfill license lodging markup mileage minimum overhead parking permit postage premium retainer
  rush shipping subscription surcharge tip toll travel trip upcharge
`);

/** Work named by a noun. A two-word term is joined with an underscore. */
export const SERVICE_NOUNS = createWordSet(`
  abatement adjustment alignment assembly assessment assistance backup blowout brake_job buildout bush_trim
  callback care carpentry changeout check checkup cleanout cleanup clearance coat control diag
  diagnosis diagnostic disassembly electrical emergency estimate exam flush followup
  handyman haulaway hedge_trim hookup hour housekeeping janitorial job jump_start laundry lockchange
  lockout lube maintenance makeover masonry moveout nail_trim night overhaul package
  pickup plan plumbing project pumpout reassembly recharge recovery removal replacement roughin
  sealcoat search setup shrub_trim standby startup survey teardown tearoff tearout touchup transfer
  treatment tree_trim tuneup turnover visit walkthrough warranty washdown weatherization yardclean
  yardcleanup yardwork
`);

/** Work of the professions, where an unlisted noun is more work and not a material. */
export const PROFESSIONAL_NOUNS = createWordSet(`
  analysis animation article audit banner blog_post bookkeeping branding brochure campaign chapter
  class coaching concept consultation consulting content copy copywriting design development domain
  draft editing episode flyer graphic headshot homepage hosting icon illustration image layout
  lesson logo management manuscript mastering media_post meeting menu mixing mockup newsletter page
  payroll photo photography podcast portrait poster proofreading recording report research resume
  retouching review revision seo session shoot site strategy support taxprep taxreturn training
  translation tutoring video voiceover website word workshop
  balayage dj facial haircut highlight makeup manicure massage pedicure
`);

/** Endings of nouns that name an activity: "inspection", "weeding". */
export const ACTIVITY_SUFFIXES = ['ing', 'tion', 'sion', 'out'];

/** After one of these, a bare surface is more of the same work: "deep clean $240, oven $30". */
export const TREATMENT_VERBS = createWordSet(`
  clean wash powerwash pressurewash scrub shampoo detail paint stain spray finish seal mow prune
  move haul assemble
`);
