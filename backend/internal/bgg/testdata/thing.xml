<?xml version="1.0" encoding="utf-8"?>
<items>
  <item type="boardgameexpansion" id="7">
    <image>
      https://images.test/7.png
    </image>
    <name type="alternate" sortindex="1" value="Die Flut"/>
    <name type="primary" sortindex="1" value="Reef &amp; Tide: Neptune&#039;s Flood"/>
    <description>Rough seas &amp;mdash; for 5 &amp;#226;&amp;#130;&amp;#172;.&amp;#10;&amp;#10;&amp;#10;Gr&amp;#246;&amp;#223;er.&amp;#10;</description>
    <yearpublished value="-200"/>
    <minplayers value="2"/>
    <maxplayers value="5"/>
    <playingtime value="40"/>
    <minage value=""/>
    <link type="boardgamecategory" id="1" value="Nautical"/>
    <link type="boardgamemechanic" id="2" value="Tile Placement"/>
    <link type="boardgameexpansion" id="3" value="Reef &amp; Tide" inbound="true"/>
    <statistics page="1">
      <ratings>
        <usersrated value="12"/>
        <average value="7.25"/>
        <ranks><rank type="subtype" value="Not Ranked"/></ranks>
        <averageweight value="1.5"/>
      </ratings>
    </statistics>
  </item>
  <item type="rpgitem" id="8"><name type="primary" value="A Sourcebook"/></item>
  <item><error message="No such item"/></item>
</items>
