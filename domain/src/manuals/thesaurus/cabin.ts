export const CABIN = `
# Seats and steering wheel
headrest, head rest, head restraint
seatback, seat back, backrest
recline, lean back, tilt seat => recline, seatback angle, backrest angle
lumbar, lower back, back support
heated seat, seat heater, seat heating, seat warmer
butt warmer, bum warmer, warm seat => heated seat
ventilated seat, cooled seat, seat ventilation, seat cooling, seat ventilator, air conditioned seat, climate controlled seat
memory seat, seat memory, driving position memory, driver memory, memory function, memory settings, storing driving positions
save seat position, remember seat => memory seat
easy entry, easy exit, comfort entry, easy access
third row, 3rd row, third seat
second row, 2nd row, second seat, middle row
rear seat, back seat, backseat, rear bench, bench seat
rear seat => second row
legroom, leg room, slide seat => seat adjustment, seat position, forward rearward, longitudinal adjustment, forward backward
armrest, arm rest
ski hatch, ski flap, pass through, ski bag, through loading
seat cushion length, thigh support, cushion extension
side bolster, bolster
driving position, seating position, sitting position, driving posture, seat position
massage, massaging seat, multicontour
adjust steering wheel, steering wheel height, tilt steering, telescoping steering, steering column, steering wheel position, telescopic steering, steering wheel adjustment, steering tilt
heated steering wheel, steering wheel heater, steering wheel heating
steering lock, steering wheel lock, steering column lock
steering wheel stuck, steering wheel not turn, key not turn => steering lock
gas pedal, accelerator, throttle
move steering wheel, raise steering wheel, lower steering wheel, steering wheel closer => adjust steering wheel
move seat, raise seat, lower seat, seat higher, seat forward => seat adjustment, seat height, front seats
fold rear seat, folding backrest, folding seatback, seat folding, tilting backrest, split seat

# Belts, airbags and children
seat belt, seatbelt, safety belt
buckle up, buckle => fasten, buckle, seat belt
seat belt beep, seat belt reminder, belt minder, beltalert, seat belt warning, belt not fastened, unfastened belt, sbr, seat belt buzzer
belt too short, belt extender, belt extension
belt height, shoulder anchor, shoulder belt anchorage, height adjuster, seat belt height
belt rubs neck, belt cuts neck, belt neck, belt too high => belt height
pretensioner, belt tensioner, pre tensioner, pretensioning
airbag, air bag, srs, supplemental restraint
passenger airbag off, airbag off light, turn off passenger airbag, deactivating passenger airbag, deactivating front airbag => passenger airbag off, occupant classification, passenger sensing, deactivating airbag, airbag deactivation
curtain airbag, head airbag, side curtain, curtain shield, safety canopy, window bag, inflatable curtain
child restraint, child seat, child safety seat, infant restraint, crs
car seat, carseat, baby seat, infant seat, toddler seat, baby carrier, baby capsule => child restraint
booster seat, booster cushion, belt positioning booster
isofix, lower anchors, latch system, latch anchors, latch anchorages, lower anchorages, isize
top tether, tether anchor, tether strap, tether anchorage, upper anchor
rear facing, rearward facing, backward facing
forward facing, front facing
rear seat reminder, rear occupant alert, child presence, back seat reminder
belt stuck, belt not retract, belt locked, belt not pull out, belt twisted => retractor, twisted, seat belt lock
side airbag, side bag, side impact airbag
airbags go off, airbag not go off, airbag deploy => airbag deployment, airbag inflate, airbag activation, airbag triggered
child sit front, child front seat, child ride front, child up front => child front passenger seat, children rear seat, carrying children, child safety

# Climate
ac, air conditioning, air conditioner, aircon, air con, climate control, hvac, climatronic, climate system, automatic temperature control
heater, heating, heat
ac not cold, ac blows warm, blowing hot air, cool down fast, ac not cooling, ac weak, cool car quickly => max ac, cooling, air conditioning, maximum cooling, quick cooling, ac compressor
fan, blower
air distribution, airflow mode, air flow mode, mode control, air direction
air to feet, air on face, feet cold => air distribution, footwell
warmer, colder, too cold, too hot inside => temperature, heating
rear ac, rear climate, rear air conditioning, rear heater
fan speed, air flow, airflow, blower speed, air quantity
vent, air vent, air outlet, register vent
recirculation, recirculate, recirc, recirculated air, recycled air, air intake control
outside smell, fumes outside, keep smell out, keep fumes out, keep dust out, smell from traffic, smell from outside, outside air, pollution, keep smoke out => recirculation
defrost, defog, demist, deice, de ice
fog up, fogging, foggy, fogged up, steam up, steamed up, mist up, misting, misty => defog, fogging
windshield fog, window fog, windshield fogging up, windows fogging up, condensation inside => defog, window fogging, windshield fog, fog up
rear defrost, rear window defogger, heated rear window, rear screen demist, rear window heating, heated rear screen, rear window defroster
heated windshield, windshield de icer, wiper de icer
dual zone, sync temperature, separate temperature, passenger temperature => dual, sync, passenger temperature, mono
refrigerant, freon, r134a, r 134a, r 1234yf
recharge ac, regas => refrigerant
cabin air filter, cabin filter, pollen filter, air conditioning filter, ac filter, passenger compartment filter, dust filter, microfilter, interior filter
preconditioning, pre conditioning, precool, preheat, auxiliary heater, parking heater, pre heating, remote climate
warm up cabin, cool cabin before, warm car before, heat before leaving => preconditioning, remote start
sleep in car, nap, camping, stay overnight => camp, sleeping
leave ac on, keep ac on, leave heat on, keep heat on => keep climate, climate hold, utility mode, residual heat
clear windshield, ice on windshield, frost on windshield => defrost, max defrost

# Storage and power
glove box, glovebox, glove compartment
cup holder, cupholder, drink holder, bottle holder, beverage holder
cubby, storage bin, storage compartment, stowage, auxiliary box, utility box, oddment, storage pocket, storage space
center console, console box, centre armrest
sunglasses, sunglass, glasses holder, glasses compartment => sunglass, glasses, overhead console
power outlet, 12v socket, 12 v socket, accessory socket, power socket, power point, 12 volt outlet, 12 volt socket, accessory outlet, electrical socket, 12v outlet, current socket
cigarette lighter, cigar lighter
lighter socket, cigarette lighter, outlet, socket => power outlet
12v, 12 v, 12 volt
inverter, ac outlet, 110v, 115v, 120v, 230v, 115 volt, 110 volt, 120 vac, 220 v socket
wall plug, household plug, wall outlet, household outlet, plug in laptop, regular outlet => inverter, power outlet
usb, usb port, usb socket, usb charger, type c
charge phone, phone charger => usb, wireless charging, power outlet
wireless charging, wireless charger, charging pad, qi, inductive charging, wireless smartphone charger, wireless accessory charger
floor mat, carpet mat, mat
ashtray, ash tray
cooled glove box, glove box cooling, refrigerated compartment, cool box, chilled glove box
under floor storage, underfloor, boot floor, load floor, deck board, cargo floor
change holder, coin holder
coat hook, clothes hook, garment hook, hanger
jacket, suit, shirt, clothes, dry cleaning => coat hook, clothing
grab handle, assist grip, grab bar
garage door opener, homelink, universal transceiver, garage opener, garage remote, universal remote, gate opener
dash cam, dashcam, drive recorder
toll tag, toll transponder, ez pass => toll, transponder
aux switch, auxiliary switch, upfitter switch

# Instruments
dash, dashboard, instrument panel, instrument cluster, gauge cluster, fascia
gauge, meter, dial
speedometer, speedo, speed display
tachometer, rev counter, rpm gauge, tach, revolution counter
odometer, mileage counter, distance recorder, total distance, odo
mileage => odometer, fuel economy
trip meter, tripmeter, trip odometer, trip counter, trip recorder, trip distance, trip info
trip computer, trip information, driving data, journey data, drive information, on board computer, trip data
fuel economy, fuel consumption, mpg, gas mileage, fuel mileage, fuel efficiency
save fuel, better mileage, better mpg, better fuel economy, better fuel mileage, improve fuel economy, use less fuel, increase mileage, improve mileage, bad mileage, poor mileage, using too much fuel => eco driving, economical driving, save fuel, fuel saving, reduce fuel consumption, driving economically, driving style, driving tips, fuel economy
distance to empty, driving range, cruising range, remaining range, miles to empty, miles left, dte, autonomy
fuel gauge, fuel level, fuel meter
low fuel, fuel reserve, fuel light, reserve fuel
temperature gauge, coolant temperature, engine temperature
outside temperature, ambient temperature, exterior temperature, outdoor temperature
dash brightness, dim dash, dash lights, instrument lighting, instrument panel light, instrument illumination, lighting dimmer, dimmer control, panel brightness, display brightness, cluster illumination, backlight, illumination control
gear shift indicator, gear change indicator, shift indicator, gear efficiency indicator, upshift indicator, shift light
boost gauge, boost pressure, turbo gauge
lap timer, stopwatch, chrono
oil temperature, oil temp
head up display, heads up display, hud
information display, multi information display, driver information center, cluster display, multifunction display, message center, driver information system, setup menu
clock, time setting, set time, date time, adjusting time
change time, daylight saving, wrong time, time zone => clock, daylight saving
units, measurement unit, unit of measure, unit setting, distance unit, temperature unit, pressure unit, speed unit
km to miles, miles to km, kilometers to miles, mph to kph, kph, metric, celsius, fahrenheit, imperial => units
english, spanish, french => language
trip meter, see fuel economy, average fuel economy, current fuel economy => trip computer, average consumption
far go on tank, far can drive, km left, range left => distance to empty, range
speeding beep, beeps when speeding, beep too fast, speed beep => speed warning, speed limit exceeded, sign recognition

# Audio, phone and navigation
infotainment, touchscreen, touch screen, head unit, multimedia system, center display, central display
screen => display, touchscreen
screen frozen, screen black, screen blank, reboot, restart screen => reset system, restart, reboot, screen off
factory reset, master reset, factory settings, restore defaults, default settings, restore settings
stereo, radio, audio system, sound system
preset, favorite station, save station, store station, memorize station, set station, save radio station, set radio station, station memory
bass, treble, equalizer, fader, sound settings, tone settings, sound quality, audio settings
satellite radio, siriusxm, sirius, xm
dab, digital radio, hd radio
aux, aux jack, auxiliary input, aux port, auxiliary jack, jack socket, aux in
music, song, spotify, podcast => audio, media, track, music
play music from phone, stream music => bluetooth audio, audio streaming, media player
cd, compact disc, cd player
phone, telephone, cell phone, mobile phone, cellular phone, smartphone, cellphone
iphone, android, mobile => phone
pair phone, connect phone, sync phone, link phone, add phone, register phone, pairing, bluetooth pairing, register bluetooth, connect bluetooth, pairing procedure, pair device, add device
pair => register, connect
carplay, apple carplay, car play
android auto, mirror screen, mirrorlink, smartphone mirroring, phone projection, full link
hands free, handsfree, speakerphone
answer call, pick up call, incoming call, receiving call, accept call
make call, dial, place call, outgoing call
contacts, phonebook, phone book, address book
text, text message, sms, texting
voice command, voice control, voice recognition, speech recognition, voice assistant, voice interaction, talk switch
siri, alexa, talk to car => voice command, siri, alexa
navigation, gps, sat nav, satnav, nav
directions, enter address, address, route => destination, route guidance, navigation
map update, update maps
software update, system update, over the air, ota, firmware
wifi, wi fi, hotspot, wlan, wireless network
internet => wifi, internet, data connection
app, mobile app, phone app, connected services
steering wheel buttons, steering wheel controls, steering wheel switches, steering mounted controls, multifunction steering wheel, steering wheel audio
dvd, rear entertainment, rear seat entertainment, blu ray
movie, video, tv, netflix, youtube, hulu => dvd, video, theater, video streaming
watch movie, watch video, watch tv => video, theater, rear entertainment
games, gaming => games, arcade, game controller
static, crackle, hiss, fuzzy, poor signal => reception, interference, weak signal
driver profile, user profile, personal profile, driver settings
passcode, password, pin code, security code
passcode, password, code => pin, passcode
headphones, headset, earphones
remove phone, delete phone, unpair phone => delete device, delete phone, paired devices
find station, change station, tune radio => tuning, seek, selecting station
volume changes with speed, speed volume, speed dependent volume, speed compensated volume, automatic volume
flash drive, thumb drive, pen drive, memory stick, usb stick, usb memory, usb drive, usb device, usb storage, usb key
google assistant, hey google => voice command, android auto
`;
