// Words for work, in the singular or the base form. Inflections and "re-" or "un-" are derived.
import { createWordSet } from '@/domain/parser/phrase';

/** Verbs that mean work wherever they start a description. */
export const WORK_VERBS = createWordSet(`
  adjust aerate align apply assemble assess attach bleed build bury calibrate carry change clean
  clear configure connect consult convert create deliver demo demolish deodorize descale design
  dethatch develop diagnose dig disassemble disconnect disinfect dismantle dispose edit evacuate
  excavate extend fabricate fasten fertilize fix hang haul inspect instal install insulate lay locate
  lubricate migrate move mow organize overseed pave pour powerwash prep prepare pressurewash
  proofread prune rake reface refresh refurbish reinforce remodel remove renovate repair replace
  reroute restore resurface revise rotate sanitize scrape scrub secure sharpen shorten shovel
  straighten swap sweep teach thaw tidy tighten tow trace transcribe translate transplant
  troubleshoot tutor unblock unclog unjam unlock update upgrade weld winterize wipe write
`);

/** Verbs that can also describe goods: "patch hole" is work, but "patch kit" is not. */
export const NOUN_VERBS = createWordSet(`
  balance blow buff caulk coach cut detail drill dust fit frame glaze grade grind groom jet level
  load mop mount pack paint patch photograph plant plow point polish prime program pull run sand
  seal service set shampoo shoot sister skim snake spray spread stain stretch test texture touch
  treat trench tune vacuum walk wash waterproof work
`);

/** Goods that are verbs only before a place or a surface: "trim hedges", but "trim plate". */
export const MATERIAL_VERBS = createWordSet(`
  anchor cap charge check chip edge fill film finish flash flush glue grease grout hook key line mud
  mulch pipe plaster roof screen seed shingle sod steam strip tape tarp tile trim wallpaper wax weed
  wire wrap
`);

export const IRREGULAR_PAST_VERBS = createWordSet(
  'bled blew built dug hung laid made put ran shot swept taught tore wrote',
);

/** End in "-ed" but describe goods. Any other such word that starts a description is a verb. */
export const PARTICIPLE_ADJECTIVES = createWordSet(`
  assorted barbed braided brushed coated colored corrugated crushed distilled dyed engineered
  expanded galvanized heated insulated keyed laminated mixed molded perforated prefinished premixed
  recessed reclaimed recycled refurbished remanufactured shielded shredded tempered threaded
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
  rental rent rented hire storage dumpster skip excavator backhoe bobcat steer trencher chipper
  compactor scaffold scaffolding crane lift trailer truck van
`);

/** Charges beside the work itself. */
export const FEE_NOUNS = createWordSet(`
  fee charge surcharge upcharge premium permit delivery freight shipping postage mileage travel trip
  toll parking disposal dump landfill call callout minimum retainer subscription license tip admin
  rush
`);

/** Work named by a noun. A two-word term is joined with an underscore. */
export const SERVICE_NOUNS = createWordSet(`
  visit emergency diagnostic diag diagnosis removal assembly disassembly reassembly maintenance
  cleanup cleanout setup tuneup touchup hookup pickup checkup tearoff tearout teardown haulaway
  lockout roughin startup changeout blowout moveout overhaul turnover job project package search
  treatment replacement adjustment alignment assessment survey recovery transfer laundry warranty
  coat sealcoat estimate assistance jump_start lube flush check recharge
`);

/** Work of the professions, where an unlisted noun is more work and not a material. */
export const PROFESSIONAL_NOUNS = createWordSet(`
  session lesson class workshop meeting review audit report analysis research strategy support
  training management development design layout logo branding illustration domain website site
  homepage page blog_post media_post article copy copywriting newsletter brochure flyer draft mockup
  concept graphic video photo photography shoot headshot portrait image editing proofreading
  translation word consulting consultation coaching tutoring bookkeeping payroll tax_return
`);

/** Endings of nouns that name an activity: "inspection", "weeding". */
export const ACTIVITY_SUFFIXES = ['ing', 'tion', 'sion'];

/** After one of these, a bare surface is more of the same work: "deep clean $240, oven $30". */
export const TREATMENT_VERBS = createWordSet(`
  clean wash powerwash pressurewash scrub shampoo detail paint stain spray finish seal mow prune
  move haul assemble
`);
