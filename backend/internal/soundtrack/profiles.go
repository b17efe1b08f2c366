package soundtrack

import (
	"quibble/backend/internal/soundtrack/ambience"
	"quibble/backend/internal/soundtrack/compose"
	"quibble/backend/internal/soundtrack/synth"
)

// themeProfile holds the sound of a theme and the words from which its titles are formed.
type themeProfile struct {
	ambience                   ambience.Name
	style                      compose.Style
	titleModifiers, titleNouns []string
}

var themeProfiles = map[Theme]themeProfile{
	Parlor: {
		ambience: ambience.Fireside,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Ionian, compose.Mixolydian, compose.Dorian},
			Meters:      []int{3, 4, 4},
			MinTempo:    70,
			MaxTempo:    82,
			Leads:       []*synth.Instrument{synth.FeltPiano, synth.Guitar, synth.Vibraphone},
			SecondLeads: []*synth.Instrument{synth.Clarinet, synth.Cello, synth.Flute},
			Arpeggios:   []*synth.Instrument{synth.FeltPiano, synth.Harp, synth.ElectricPiano},
			Pads:        []*synth.Instrument{synth.WarmPad, synth.Strings},
		},
		titleModifiers: []string{"Amber", "Quiet", "Velvet", "Candlelit", "Winter", "Unhurried", "Golden", "Late"},
		titleNouns:     []string{"Embers", "Evening", "Parlour", "Gambit", "Hours", "Company", "Hearth", "Reverie"},
	},
	Cosmic: {
		ambience: ambience.Space,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Lydian, compose.Dorian, compose.Aeolian},
			Meters:      []int{4},
			MinTempo:    66,
			MaxTempo:    76,
			Leads:       []*synth.Instrument{synth.Vibraphone, synth.ElectricPiano},
			SecondLeads: []*synth.Instrument{synth.Celesta, synth.Violins},
			Arpeggios:   []*synth.Instrument{synth.ElectricPiano, synth.Kalimba},
			Pads:        []*synth.Instrument{synth.GlassPad, synth.WarmPad},
		},
		titleModifiers: []string{"Distant", "Silent", "Drifting", "Outer", "Pale", "Weightless", "Silver", "Endless"},
		titleNouns:     []string{"Orbit", "Signal", "Nebula", "Starlight", "Horizon", "Aurora", "Moons", "Transit"},
	},
	Mystery: {
		ambience: ambience.Rain,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Aeolian, compose.Dorian},
			Meters:      []int{3, 4},
			MinTempo:    66,
			MaxTempo:    76,
			Leads:       []*synth.Instrument{synth.FeltPiano, synth.Celesta, synth.Vibraphone},
			SecondLeads: []*synth.Instrument{synth.Cello, synth.Clarinet},
			Arpeggios:   []*synth.Instrument{synth.FeltPiano, synth.Harp},
			Pads:        []*synth.Instrument{synth.Strings, synth.Choir, synth.GlassPad},
		},
		titleModifiers: []string{"Midnight", "Hidden", "Faded", "Hollow", "Veiled", "Unsigned", "Moonlit", "Locked"},
		titleNouns:     []string{"Letters", "Footsteps", "Corridor", "Alibi", "Whispers", "Lamplight", "Portrait", "Rooms"},
	},
	Maritime: {
		ambience: ambience.Sea,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Mixolydian, compose.Dorian, compose.Ionian},
			Meters:      []int{3},
			MinTempo:    76,
			MaxTempo:    88,
			Leads:       []*synth.Instrument{synth.Flute, synth.Clarinet},
			SecondLeads: []*synth.Instrument{synth.Guitar, synth.FeltPiano},
			Arpeggios:   []*synth.Instrument{synth.Harp, synth.Guitar},
			Pads:        []*synth.Instrument{synth.Strings, synth.WarmPad},
		},
		titleModifiers: []string{"Leeward", "Turning", "Sapphire", "Homeward", "Northern", "Misty", "Open", "Sheltered"},
		titleNouns:     []string{"Tides", "Harbour", "Sails", "Passage", "Shoreline", "Waters", "Lighthouse", "Crossing"},
	},
	Pastoral: {
		ambience: ambience.Forest,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Ionian, compose.Lydian, compose.Mixolydian},
			Meters:      []int{3, 4},
			MinTempo:    72,
			MaxTempo:    84,
			Leads:       []*synth.Instrument{synth.Flute, synth.Clarinet},
			SecondLeads: []*synth.Instrument{synth.Kalimba, synth.FeltPiano, synth.Harp},
			Arpeggios:   []*synth.Instrument{synth.Guitar, synth.Harp},
			Pads:        []*synth.Instrument{synth.Strings, synth.WarmPad},
		},
		titleModifiers: []string{"Morning", "Mossy", "Sunlit", "Wandering", "Green", "Autumn", "Dappled", "Early"},
		titleNouns:     []string{"Meadow", "Canopy", "Brook", "Orchard", "Clearing", "Hedgerows", "Trail", "Harvest"},
	},
	Fantasy: {
		ambience: ambience.Tavern,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Dorian, compose.Mixolydian, compose.Aeolian},
			Meters:      []int{3, 3, 4},
			MinTempo:    74,
			MaxTempo:    86,
			Leads:       []*synth.Instrument{synth.Flute, synth.Cello},
			SecondLeads: []*synth.Instrument{synth.Lute, synth.Harp},
			Arpeggios:   []*synth.Instrument{synth.Lute, synth.Harp, synth.Guitar},
			Pads:        []*synth.Instrument{synth.Strings, synth.Choir},
		},
		titleModifiers: []string{"Wayfarer's", "Elder", "Gilded", "Minstrel's", "Enchanted", "Forgotten", "Highland", "Crooked"},
		titleNouns:     []string{"Road", "Ballad", "Keep", "Lantern", "Crown", "Tale", "Gate", "Tower"},
	},
	Ancient: {
		ambience: ambience.Wind,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Dorian, compose.Aeolian, compose.Mixolydian},
			Meters:      []int{3, 4, 4},
			MinTempo:    68,
			MaxTempo:    78,
			Leads:       []*synth.Instrument{synth.Harp, synth.Lute},
			SecondLeads: []*synth.Instrument{synth.Flute, synth.Cello},
			Arpeggios:   []*synth.Instrument{synth.Harp, synth.Kalimba},
			Pads:        []*synth.Instrument{synth.Choir, synth.WarmPad},
		},
		titleModifiers: []string{"Bronze", "Sunken", "Marble", "Saffron", "Timeless", "Painted", "Buried", "Ochre"},
		titleNouns:     []string{"Sands", "Columns", "Caravan", "Oracle", "River", "Temple", "Dynasty", "Mosaic"},
	},
	Martial: {
		ambience: ambience.Wind,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Aeolian, compose.Dorian},
			Meters:      []int{4},
			MinTempo:    68,
			MaxTempo:    78,
			Leads:       []*synth.Instrument{synth.Cello, synth.Horn},
			SecondLeads: []*synth.Instrument{synth.FeltPiano, synth.Flute},
			Arpeggios:   []*synth.Instrument{synth.FeltPiano, synth.Harp},
			Pads:        []*synth.Instrument{synth.Strings},
		},
		titleModifiers: []string{"Iron", "Solemn", "Last", "Grey", "Steadfast", "Crimson", "Watchful", "Far"},
		titleNouns:     []string{"Banners", "Frontier", "Vigil", "Dawn", "Ridge", "Dispatch", "Truce", "Outpost"},
	},
	Urban: {
		ambience: ambience.Rain,
		style: compose.Style{
			Modes:       []compose.Mode{compose.Ionian, compose.Dorian, compose.Mixolydian},
			Meters:      []int{4},
			MinTempo:    76,
			MaxTempo:    88,
			Leads:       []*synth.Instrument{synth.FeltPiano, synth.Vibraphone},
			SecondLeads: []*synth.Instrument{synth.Clarinet, synth.Cello},
			Arpeggios:   []*synth.Instrument{synth.ElectricPiano, synth.Guitar, synth.Marimba},
			Pads:        []*synth.Instrument{synth.WarmPad, synth.Strings},
		},
		titleModifiers: []string{"Copper", "Uptown", "Gaslit", "Overnight", "Clockwork", "Rainy", "Grand", "Riverside"},
		titleNouns:     []string{"Avenue", "Junction", "Rooftops", "Skyline", "Platform", "Arcade", "Bridges", "Workshop"},
	},
}
