<resources>
    <color name="background">#131110</color>
    <color name="primary">#ff7048</color>
</resources>
