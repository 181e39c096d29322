<resources>
    <color name="bootsplash_background">#d4340f</color>
    <color name="background">#ffffff</color>
    <color name="primary">#d4340f</color>
</resources>
