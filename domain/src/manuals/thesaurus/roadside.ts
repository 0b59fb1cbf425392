export const ROADSIDE = `
# Warning lights
warning light, indicator light, telltale, tell tale, control light, warning indicator, warning symbol
dash light, dash symbol, light on dash, idiot light, exclamation mark, exclamation point => warning light
light => indicator
amber, yellow, orange
check engine, check engine light, malfunction indicator, malfunction indicator light, mil, engine warning light, service engine soon, engine management light, engine self diagnostic, emission control light, emission control warning, engine light, engine malfunction
check engine light => emission control system, onboard diagnostic
oil light, oil can light, oil pressure light, oil pressure warning, low oil pressure, oil warning light
battery light, charging system light, charging system warning, battery charge warning, battery warning light, alternator light, battery charge light
tire light, tire pressure light, low tire light, tire pressure warning, low tire pressure, under inflation warning
tpms, tire pressure monitor, tire pressure warning system, under inflation detection, tire pressure sensor, tire monitoring, deflation detection
tire light, horseshoe light => tpms
brake warning light, brake system warning, brake system light
brake light on, brake light dash, red brake light => brake warning light
airbag light, airbag warning light, srs warning light, air bag warning light, airbag readiness
temperature light, thermometer light, coolant light, coolant temperature warning, high coolant temperature
wrench light, spanner light, service light, maintenance light, service indicator, maintenance required, service reminder, maintenance reminder, service interval display, service due, maint reqd
oil change light, oil life, oil change indicator, oil change reminder, oil change required, oil change due, oil service
oil change light, reset oil light => service light, maintenance data, oil life
master warning, triangle light, general warning, central warning
warning message, error message, display message, dash message
trouble code, fault code, error code, dtc, diagnostic code
obd, obd2, obdii, obd ii, onboard diagnostic, on board diagnostic, diagnostic port, data link connector, diagnostic connector, diagnostic socket
code reader, scanner, scan tool, trouble code => obd

# A dead battery, or an engine that won't start
jump start, jumpstart, jumper cables, jump leads, booster cables, battery boost, slave battery, starting using another battery, external power supply, donor battery
jump, boost, jump box, jump pack => jump start
dead battery, flat battery, discharged battery, battery discharged, battery drained, weak battery
jump start => battery discharged, emergency starting
dead battery => jump start
not start, no start, fails to start, not crank, not turn over, starting problem, hard to start, starting trouble, difficult to start
just clicks, clicking when starting, cranks => not start, starter, clicking
push start, bump start, roll start, tow start, pop clutch
flooded engine, engine flooded
battery terminal, battery post, battery clamp
ground, earth

# Flat tires
flat tire, puncture, punctured tire, blowout, blow out, blown tire, deflated tire, burst tire
change tire, change wheel, tire changing, wheel change, replace wheel, fit spare, install spare, change flat
flat tire, got flat, have flat tire => change tire, jacking, tire repair kit
flat => puncture
nail in tire, screw in tire, slow leak, losing air => puncture, tire repair
spare tire, spare wheel, compact spare, temporary spare, space saver, emergency wheel, collapsible spare
donut, doughnut => spare tire
tire repair kit, puncture repair kit, tire sealant, tire service kit, tire mobility, inflator kit, sealant kit, fix flat, breakdown kit
air pump, inflator, compressor
jack point, jacking point, jacking instructions, lift point, jack position, lifting point, jacking position
jack up, put jack, place jack, lift car => jack point, jacking, raising vehicle
tool kit, toolkit, tools, tool bag, tool box
lug nut, wheel nut, wheel bolt, lug bolt, lugnut, lug
lug wrench, tire iron, wheel brace, wheelbrace, wheel wrench, wheel nut wrench, box spanner
wheel lock, locking wheel nut, security bolt, anti theft bolt, anti theft wheel bolt, locking lug nut, security wheel bolt
hubcap, hub cap, wheel cover, wheel trim, center cap, wheel ornament
wrench, spanner

# Overheating, recovery and accidents
overheat, over heat, running hot, engine hot, engine too hot, boil over
steam, smoke under hood, smoke from engine, steam under hood, steam from engine, needle in red, temperature gauge high => overheat, steam
tow truck, wrecker, flatbed, emergency towing, towing disabled vehicle, vehicle recovery, breakdown towing, towing vehicle, vehicle needs towed, transporting vehicle
get towed, tow car, tow truck, need towed, car towed => tow truck
tow hook, towing eye, tow eye, recovery hook, towing eyelet, towing lug, recovery point, towline anchorage, towing point
tow rope, tow strap, recovery strap, tow cable, tow chain, snatch strap
stuck in snow, stuck in mud, stuck in sand, bogged, stuck in ditch, get unstuck, freeing stuck vehicle, vehicle becomes stuck, rocking vehicle, stuck vehicle
breakdown, broken down, stranded => breakdown, roadside assistance, emergency
roadside assistance, breakdown service, roadside service, breakdown cover
accident, crash, collision, wreck
fender bender, rear ended => accident
sos, emergency call, ecall, e call, 911, emergency assistance
fuel cutoff, fuel shutoff, fuel shut off, fuel cut off, inertia switch, fuel pump shut off
not start after accident => fuel cutoff, accident response, post crash
warning triangle, hazard triangle, emergency triangle
first aid, medical kit
safety vest, high visibility vest, reflective vest, hi vis
extinguisher, fire extinguisher
brakes fail, no brakes, not stop, stuck accelerator, runaway => stopped in emergency, emergency stop, brake failure, emergency braking
sinking, submerged, trapped in water => submerged, rising water, flood
not open => not opened, emergency release, manual release, emergency opening, emergency unlocking, manually opening
not close => not closed, emergency closing, manually closing
not lock, not unlock => emergency locking, emergency unlocking, manual locking, not locked
`;
